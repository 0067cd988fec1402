import { z } from 'zod';
import { definePublicOperation } from './operation.js';

export const healthOperations = [
  definePublicOperation(
    {
      operationId: 'getHealth',
      summary: 'Check that the server can query PostgreSQL',
      method: 'get',
      path: '/health',
      response: z.object({ status: z.literal('ok') }),
    },
    async (_input, { pool }) => {
      await pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  ),
];
