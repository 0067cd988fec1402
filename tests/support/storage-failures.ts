import { SqlJsConnection } from '../../dev/services/sql-js-connection';

export const SAVE_FAILED_PATTERN = /^Couldn't save on this phone/;

afterEach(() => jest.restoreAllMocks());

/** Makes every SQLite transaction fail, as on a full disk, until the returned spy is restored. */
export function failTransactions() {
  return jest
    .spyOn(SqlJsConnection.prototype, 'runTransaction')
    .mockRejectedValue(new Error('database or disk is full'));
}
