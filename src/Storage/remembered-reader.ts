import type { CardReader } from '../Services/card-terminal';
import type { SqlExecutor } from '../Services/sqlite';

export async function getRememberedReader(executor: SqlExecutor): Promise<CardReader | null> {
  const [reader] = await executor.execute<CardReader>(
    `SELECT serial_number AS serialNumber, model_name AS modelName, NULL AS batteryLevel
     FROM remembered_reader`,
  );
  return reader ?? null;
}

export async function saveRememberedReader(
  executor: SqlExecutor,
  reader: CardReader,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO remembered_reader (id, serial_number, model_name) VALUES (1, ?, ?)',
    [reader.serialNumber, reader.modelName],
  );
}

export async function deleteRememberedReader(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM remembered_reader');
}
