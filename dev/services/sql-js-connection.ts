import type { Database } from 'sql.js';

import type { SqlDatabase, SqlExecutor, SqlValue } from '../../src/Services/sqlite';
import { createSerialExecutor } from '../../src/Sync/payments/serial-executor';

const LITERAL_COMMENT_OR_QUOTED_NAME = /'[^']*'|--.*|"([^"]*)"/g;
const SQL_JS_ONLY_FEATURE =
  /\b(fts\d|ceil|ceiling|floor|trunc|mod|pow|power|sqrt|exp|ln|log\d*|reverse|charindex)(?=\s*\()/i;

/**
 * Rewrites `"name"` with backticks, which SQLite never reads as a string. This matches
 * nitro-sqlite, which is compiled with `SQLITE_DQS=0`.
 */
function disableDoubleQuotedStrings(sql: string): string {
  return sql.replace(LITERAL_COMMENT_OR_QUOTED_NAME, (match, name: string | undefined) =>
    name === undefined ? match : `\`${name}\``,
  );
}

function runStatement<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const unavailableFeature = SQL_JS_ONLY_FEATURE.exec(sql)?.[0];
  if (unavailableFeature !== undefined) {
    throw new Error(`nitro-sqlite is compiled without ${unavailableFeature}`);
  }
  const statement = database.prepare(disableDoubleQuotedStrings(sql));
  try {
    if (sql.slice(statement.getSQL().length).trim() !== '') {
      throw new Error(`nitro-sqlite would run only the first statement of: ${sql}`);
    }
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Runs statements and transactions one at a time, in call order, as nitro-sqlite does. */
export class SqlJsConnection implements SqlDatabase {
  private state: 'open' | 'closed' | 'killed' = 'open';
  private isInTransaction = false;
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly database: Database,
    private readonly onCommit: () => void,
  ) {}

  get isOpen(): boolean {
    return this.state === 'open';
  }

  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runSerially(async () => {
      const rows = await this.runWhileOpen(() => runStatement<Row>(this.database, sql, parameters));
      this.onCommit();
      return rows;
    });
  }

  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    let isFinished = false;
    const transaction: SqlExecutor = {
      execute: (sql, parameters) =>
        isFinished
          ? Promise.reject(new Error(`Cannot execute on a finished transaction: ${sql}`))
          : this.runWhileOpen(() => runStatement(this.database, sql, parameters)),
    };

    return this.runSerially(async () => {
      await this.runTransactionCommand('BEGIN');
      let result: Result;
      try {
        result = await callback(transaction);
        await this.runTransactionCommand('COMMIT');
      } catch (error) {
        await this.runTransactionCommand('ROLLBACK');
        throw error;
      } finally {
        isFinished = true;
      }
      this.onCommit();
      return result;
    });
  }

  close(): Promise<void> {
    return this.runSerially(() =>
      this.runWhileOpen(() => {
        this.state = 'closed';
      }),
    );
  }

  /** Acts as if the process died: an open transaction rolls back and no later call settles. */
  killConnection(): void {
    if (this.isInTransaction) {
      this.database.run('ROLLBACK');
      this.isInTransaction = false;
    }
    this.state = 'killed';
  }

  private runTransactionCommand(command: 'BEGIN' | 'COMMIT' | 'ROLLBACK'): Promise<void> {
    return this.runWhileOpen(() => {
      this.database.run(command);
      this.isInTransaction = command === 'BEGIN';
    });
  }

  private runWhileOpen<Result>(operation: () => Result): Promise<Result> {
    return new Promise(resolve => {
      if (this.state === 'closed') {
        throw new Error('The database is not open');
      }
      if (this.state === 'open') {
        resolve(operation());
      }
    });
  }
}
