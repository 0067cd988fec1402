import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '../Components/Button';
import { ConfirmSheet } from '../Components/ConfirmSheet';
import { ConflictSheet } from '../Components/ConflictSheet';
import { Screen } from '../Components/Screen';
import { EmptyState, QueryFallback } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { showSaveFailure, showToast } from '../Components/toasts';
import { formatCount, formatNumber } from '../Formatting/text';
import type { TabStackScreenProps } from '../route-params';
import { useSyncNowMutation } from '../State/download-endpoints';
import { useAppSelector } from '../State/hooks';
import type { PendingActionSummary } from '../State/pending-action-summaries';
import {
  useDiscardActionMutation,
  useDismissNoticeMutation,
  useGetNoticesQuery,
  useGetPendingActionsQuery,
  useResolveConflictMutation,
  useRetryActionMutation,
} from '../State/queue-endpoints';
import { selectSyncStatus } from '../State/sync-slice';
import { spacing, textPresets } from '../theme';
import { ActionCard, describeLastSync, NoticeCard } from './sync-cards';

export function SyncScreen({ navigation }: TabStackScreenProps<'Sync'>): ReactElement {
  const { lastSyncedAt } = useAppSelector(selectSyncStatus);
  // Left open in another tab, the screen would otherwise read the whole queue on each scan.
  const actionsQuery = useGetPendingActionsQuery(undefined, { skip: !useIsFocused() });
  const actions = actionsQuery.data;
  const notices = useGetNoticesQuery().data;
  const [retryAction] = useRetryActionMutation();
  const [dismissNotice] = useDismissNoticeMutation();
  const [resolveConflict] = useResolveConflictMutation();
  const [reviewedActionId, setReviewedActionId] = useState<string | null>(null);
  const [discardedActionId, setDiscardedActionId] = useState<string | null>(null);
  const reviewedAction = actions?.find(({ id }) => id === reviewedActionId);
  const discardedAction = actions?.find(({ id }) => id === discardedActionId);
  const flaggedActions = actions?.filter(({ status }) => status === 'flagged') ?? [];

  const sections = useMemo(() => {
    function renderAction(action: PendingActionSummary): ReactElement {
      return (
        <ActionCard
          action={action}
          onRetry={() => void retryAction(action.id).unwrap().catch(showSaveFailure)}
          onDiscard={() => setDiscardedActionId(action.id)}
          onReviewConflict={() => setReviewedActionId(action.id)}
        />
      );
    }
    return [
      createSection({
        key: 'stopped',
        items: actions?.filter(action => action.status !== 'waiting') ?? [],
        renderItem: renderAction,
      }),
      createSection({
        key: 'notices',
        items: notices ?? [],
        renderItem: notice => (
          <NoticeCard
            notice={notice}
            onDismiss={() => void dismissNotice(notice.id).unwrap().catch(showSaveFailure)}
          />
        ),
      }),
      createSection({
        key: 'waiting',
        items: actions?.filter(action => action.status === 'waiting') ?? [],
        renderItem: renderAction,
      }),
    ];
  }, [actions, notices, retryAction, dismissNotice]);

  function retryFlaggedActions(): void {
    Promise.all(flaggedActions.map(({ id }) => retryAction(id).unwrap())).catch(showSaveFailure);
  }

  return (
    <Screen title="Sync" onBack={() => navigation.goBack()} footer={<SyncNowButton />}>
      <SectionedList
        sections={sections}
        header={
          <View style={styles.header}>
            <Text style={textPresets.caption}>{describeLastSync(lastSyncedAt)}</Text>
            {flaggedActions.length > 1 && (
              <Button
                label={`Retry all ${formatNumber(flaggedActions.length)}`}
                kind="outline"
                onPress={retryFlaggedActions}
              />
            )}
          </View>
        }
        emptyState={
          actions ? (
            <EmptyState
              icon="cloud-check-outline"
              title="No changes waiting"
              message="Everything you did on this phone has reached your team."
            />
          ) : (
            <QueryFallback query={actionsQuery} />
          )
        }
      />
      {reviewedAction && (
        <ConflictSheet
          edit={reviewedAction}
          onResolve={resolution => resolveConflict(resolution).unwrap()}
          onClose={() => setReviewedActionId(null)}
        />
      )}
      {discardedAction && (
        <DiscardActionSheet action={discardedAction} onClose={() => setDiscardedActionId(null)} />
      )}
    </Screen>
  );
}

function SyncNowButton(): ReactElement {
  const [syncNow, { isLoading }] = useSyncNowMutation();

  async function runSync(): Promise<void> {
    const { data: failure } = await syncNow();
    if (failure?.kind === 'unreachable') {
      showToast('error', 'No connection. Lapel will sync when it returns.');
    } else if (failure) {
      showToast('error', "Sync didn't finish. Lapel will keep trying.");
    }
  }

  return <Button label="Sync now" isBusy={isLoading} onPress={() => void runSync()} />;
}

interface DiscardActionSheetProps {
  action: PendingActionSummary;
  onClose: () => void;
}

function DiscardActionSheet({ action, onClose }: DiscardActionSheetProps): ReactElement {
  const [discardAction] = useDiscardActionMutation();
  const dependentText =
    action.dependentCount > 0 ? ` and ${formatCount(action.dependentCount, 'related change')}` : '';
  return (
    <ConfirmSheet
      title="Discard this change?"
      message={`“${action.title}”${dependentText} will be deleted from this phone. This can't be undone.`}
      confirmLabel="Discard change"
      onConfirm={() => {
        onClose();
        discardAction(action.id).unwrap().catch(showSaveFailure);
      }}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.inset, paddingBottom: spacing.inset },
});
