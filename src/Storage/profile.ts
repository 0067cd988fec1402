import type { Profile } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';

export async function readProfile(executor: SqlExecutor): Promise<Profile | null> {
  const [profile] = await selectRecords<Profile>(executor, 'profile');
  return profile ?? null;
}

export async function saveProfile(executor: SqlExecutor, profile: Profile): Promise<void> {
  await executor.execute('REPLACE INTO profile (id, record) VALUES (1, ?)', [
    JSON.stringify(profile),
  ]);
}
