import type { ColumnType } from "kysely";

/** Read as ISO text; written from the injected clock. */
export type Instant = ColumnType<string, Date | string, Date | string>;
