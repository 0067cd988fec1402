import { getProfile, listTasks, type Profile } from '../Api/generated';
import { saveProfile } from '../Storage/profile';
import { storeRecords, type SyncContext, updateCache } from './cache-updates';

export interface ProfileContext extends SyncContext {
  onProfileChange: (profile: Profile) => void;
}

export async function downloadProfile(context: ProfileContext): Promise<void> {
  const { data: profile } = await getProfile({ client: context.client });
  await updateCache(context, async transaction => {
    await saveProfile(transaction, profile);
    return [];
  });
  context.onProfileChange(profile);
}

export async function downloadTasks(context: SyncContext): Promise<void> {
  const { data } = await listTasks({ client: context.client });
  await storeRecords(context, { tasks: data.items });
}
