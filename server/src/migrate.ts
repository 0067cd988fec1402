import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { exitWithError } from './exit.js';

async function migrateDatabase(): Promise<void> {
  const environment = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }));
  const names = await applyMigrations(environment.DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
}

await migrateDatabase().catch(exitWithError);
