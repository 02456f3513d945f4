import type { AccountTables } from "./accounts";
import type { ChatTables } from "./chat";
import type { ComplaintTables } from "./complaints";
import type { OnboardingTables } from "./onboarding";
import type { SettlementTables } from "./settlements";

export interface Tables
	extends AccountTables, ComplaintTables, SettlementTables, ChatTables, OnboardingTables {}
