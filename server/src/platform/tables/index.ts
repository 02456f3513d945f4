import type { AccountTables } from "./accounts";
import type { ChatTables } from "./chat";
import type { ComplaintTables } from "./complaints";
import type { CustomerTables } from "./customers";
import type { SettlementTables } from "./settlements";

export interface Tables extends AccountTables, ComplaintTables, SettlementTables, ChatTables, CustomerTables {}
