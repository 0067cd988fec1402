import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Event, RegistrationStatus } from '../Api/generated';
import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { Chip } from '../Components/Chip';
import { Icon } from '../Components/Icon';
import { ProgressBar } from '../Components/ProgressBar';
import { RowContent } from '../Components/RowCard';
import { formatTime } from '../Formatting/dates';
import { formatNumber } from '../Formatting/text';
import type { Attendee } from '../Storage/registrations';
import { MAX_HEADLINE_SCALE, palette, spacing, textPresets } from '../theme';

const PRESS_HINTS: Record<RegistrationStatus, string | undefined> = {
  registered: 'Checks in this attendee',
  checked_in: 'Shows the check-in, with Undo',
  pending_payment: 'Takes the payment',
  cancelled: undefined,
};

function AttendeeStatus({ attendee }: { attendee: Attendee }): ReactElement {
  const { status, checkedInAt, isPending } = attendee;
  if (status === 'cancelled') {
    return <Chip label="Cancelled" color={palette.error} />;
  }
  if (status === 'pending_payment') {
    return <Chip label="Unpaid" color={palette.warning} />;
  }
  const detail = isPending ? 'Waiting to sync' : checkedInAt && formatTime(checkedInAt);
  const isCheckedIn = status === 'checked_in';

  return (
    <View style={styles.status}>
      {detail !== null && <Text style={styles.statusText}>{detail}</Text>}
      <View
        collapsable={false}
        role="img"
        aria-label={isCheckedIn ? 'Checked in' : 'Not checked in'}
      >
        <Icon
          name={isCheckedIn ? 'check-circle' : 'circle-outline'}
          size={28}
          color={isCheckedIn ? palette.success : palette.accent}
        />
      </View>
    </View>
  );
}

interface AttendeeCardProps {
  attendee: Attendee;
  onPress: (attendee: Attendee) => void;
}

export const AttendeeCard = memo(
  function AttendeeCard({ attendee, onPress }: AttendeeCardProps): ReactElement {
    return (
      <Card
        accessibilityHint={PRESS_HINTS[attendee.status]}
        style={styles.attendeeCard}
        onPress={() => onPress(attendee)}
      >
        <RowContent
          title={attendee.name}
          subtitle={attendee.company}
          maxSubtitleLines={2}
          trailing={<AttendeeStatus attendee={attendee} />}
        />
      </Card>
    );
  },
  // Each search reads new objects from SQLite, so attendees are compared by value.
  (previous, next) =>
    previous.onPress === next.onPress && shallowEqual(previous.attendee, next.attendee),
);

interface CheckInCounterProps {
  event: Event;
  onWalkUp: () => void;
}

export function CheckInCounter({ event, onWalkUp }: CheckInCounterProps): ReactElement {
  const { checkedInCount, registeredCount } = event;

  return (
    <View style={styles.counterRow}>
      <View style={styles.counter}>
        <Text style={textPresets.detail} maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
          <Text style={textPresets.amount}>{formatNumber(checkedInCount)}</Text>
          {` of ${formatNumber(registeredCount)} checked in`}
        </Text>
        <ProgressBar value={checkedInCount} total={registeredCount} trackColor={palette.card} />
      </View>
      <Button label="Walk-up" kind="outline" icon="account-plus" onPress={onWalkUp} />
    </View>
  );
}

const styles = StyleSheet.create({
  attendeeCard: { minHeight: 62, justifyContent: 'center', paddingVertical: spacing.gap },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  statusText: { ...textPresets.detail, maxWidth: 100, textAlign: 'right' },
  counterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.inset },
  counter: { flex: 1, gap: spacing.gap },
});
