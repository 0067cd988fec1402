import { randomUUID } from 'node:crypto';
import { queryRow, queryRows, type Queryable } from '../database/queries.js';
import { getActionTime, type TenantWrite } from '../database/tenant-write.js';
import type { NewRaffleDraw, RaffleDraw } from './raffle-schemas.js';

const RAFFLE_DRAW_COLUMNS = `
  id, event_id AS "eventId", registration_id AS "registrationId", drawn_at AS "drawnAt",
  drawn_by AS "drawnBy"`;

export function listRaffleDraws(
  database: Queryable,
  tenantId: string,
  eventId: string,
): Promise<RaffleDraw[]> {
  return queryRows(
    database,
    `SELECT ${RAFFLE_DRAW_COLUMNS} FROM raffle_draws
     WHERE tenant_id = $1 AND event_id = $2
     ORDER BY drawn_at DESC, id`,
    [tenantId, eventId],
  );
}

export function insertRaffleDraw(
  write: TenantWrite,
  drawnBy: string,
  draw: NewRaffleDraw,
): Promise<RaffleDraw> {
  const { id = randomUUID(), eventId, registrationId, elapsedMs } = draw;
  return queryRow(
    write.client,
    `INSERT INTO raffle_draws (tenant_id, id, event_id, registration_id, drawn_at, drawn_by)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${RAFFLE_DRAW_COLUMNS}`,
    [write.tenantId, id, eventId, registrationId, getActionTime(write, elapsedMs), drawnBy],
  );
}
