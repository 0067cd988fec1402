export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with `?` parameters and returns its rows, which are empty for a write. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback` must use only its
   * `transaction` argument: a statement on the database waits for the transaction and deadlocks.
   */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(fileName: string): Promise<SqlDatabase>;
}
