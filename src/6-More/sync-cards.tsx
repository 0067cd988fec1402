import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Button } from '../Components/Button';
import { ButtonRow } from '../Components/ButtonRow';
import { Card } from '../Components/Card';
import { Chip, type ChipProps } from '../Components/Chip';
import { Icon, type IconName } from '../Components/Icon';
import { RowContent } from '../Components/RowCard';
import { formatRefusal } from '../Formatting/check-ins';
import { formatDayAndTime } from '../Formatting/dates';
import type { PendingActionSummary } from '../State/pending-action-summaries';
import type { Notice } from '../Storage/notices';
import type { ActionKind } from '../Storage/pending-action';
import { palette, spacing, textPresets } from '../theme';

export const ATTENTION_CHIP: ChipProps = { label: 'Needs attention', color: palette.error };
const WAITING_CHIP: ChipProps = { label: 'Waiting', color: palette.warning };

const ACTION_ICONS: Record<ActionKind, IconName> = {
  contactCreate: 'account-plus-outline',
  contactEdit: 'pencil-outline',
  note: 'note-text-outline',
  task: 'checkbox-marked-outline',
  checkIn: 'account-check-outline',
  checkInUndo: 'undo',
  walkUp: 'walk',
  raffleDraw: 'trophy-outline',
};

export function describeLastSync(lastSyncedAt: string | null): string {
  return lastSyncedAt === null ? 'Not synced yet' : `Last sync: ${formatDayAndTime(lastSyncedAt)}`;
}

interface ActionCardProps {
  action: PendingActionSummary;
  onRetry: () => void;
  onDiscard: () => void;
  onReviewConflict: () => void;
}

export function ActionCard({
  action,
  onRetry,
  onDiscard,
  onReviewConflict,
}: ActionCardProps): ReactElement {
  const { status, content, reason } = action;

  return (
    <SyncCard
      icon={ACTION_ICONS[action.kind]}
      title={action.title}
      createdAt={action.createdAt}
      chip={status === 'waiting' ? WAITING_CHIP : ATTENTION_CHIP}
    >
      {content !== '' && (
        <Text
          // Android draws no ellipsis on selectable text.
          selectable={status !== 'waiting'}
          numberOfLines={status === 'waiting' ? 3 : undefined}
          style={textPresets.body}
        >
          {content}
        </Text>
      )}
      {status === 'flagged' && (
        <>
          <Text style={textPresets.error}>{reason}</Text>
          <ButtonRow>
            <Button label="Discard" kind="outline" onPress={onDiscard} />
            <Button label="Retry" kind="accent" onPress={onRetry} />
          </ButtonRow>
        </>
      )}
      {status === 'conflict' && (
        <Button label="Choose which to keep" kind="accent" onPress={onReviewConflict} />
      )}
    </SyncCard>
  );
}

interface NoticeCardProps {
  notice: Notice;
  onDismiss: () => void;
}

export function NoticeCard({ notice, onDismiss }: NoticeCardProps): ReactElement {
  return (
    <SyncCard
      icon={ACTION_ICONS.checkIn}
      title={`Check-in for ${notice.registration.name}`}
      createdAt={notice.createdAt}
      chip={{ label: 'Not recorded', color: palette.warning }}
    >
      <Text style={textPresets.body}>{formatRefusal(notice.registration)}</Text>
      <Button label="Dismiss" kind="outline" onPress={onDismiss} />
    </SyncCard>
  );
}

interface SyncCardProps {
  icon: IconName;
  title: string;
  createdAt: string;
  chip: ChipProps;
  children: ReactNode;
}

function SyncCard({ icon, title, createdAt, chip, children }: SyncCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RowContent
        title={title}
        subtitle={formatDayAndTime(createdAt)}
        leading={<Icon name={icon} />}
        trailing={<Chip {...chip} />}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
});
