import { queryRow, type Queryable } from '../database/queries.js';

export interface ChipFields {
  applicationPreferredName: string | null;
  dedicatedFileName: string | null;
}

export function getChipFields(
  database: Queryable,
  tenantId: string,
  transactionId: string,
): Promise<ChipFields> {
  return queryRow(
    database,
    `SELECT application_preferred_name AS "applicationPreferredName",
            dedicated_file_name AS "dedicatedFileName"
     FROM transactions WHERE tenant_id = $1 AND id = $2`,
    [tenantId, transactionId],
  );
}
