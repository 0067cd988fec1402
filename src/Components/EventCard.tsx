import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Event } from '../Api/generated';
import { formatTime } from '../Formatting/dates';
import { formatNumber, joinDetails } from '../Formatting/text';
import { palette, spacing, textPresets, typefaces } from '../theme';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Chevron, RowContent } from './RowCard';

interface EventCardProps {
  event: Event;
  onPress: (event: Event) => void;
}

export const EventCard = memo(function EventCard({ event, onPress }: EventCardProps): ReactElement {
  const startTime = parseISO(event.startsAt);

  return (
    <Card onPress={() => onPress(event)} style={styles.card}>
      <RowContent
        title={event.name}
        subtitle={joinDetails(formatTime(event.startsAt), event.location)}
        leading={
          <View style={styles.date}>
            <Text style={styles.month}>{format(startTime, 'MMM')}</Text>
            <Text style={styles.day}>{format(startTime, 'd')}</Text>
          </View>
        }
        trailing={<Chevron />}
      />
      <ProgressBar value={event.checkedInCount} total={event.registeredCount} />
      <Text style={textPresets.detail}>
        <Text style={styles.checkedInCount}>{formatNumber(event.checkedInCount)}</Text>
        {` checked in · ${formatNumber(event.registeredCount)} registered`}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  date: { minWidth: 40, alignItems: 'center' },
  month: {
    fontFamily: typefaces.sansBold,
    fontSize: 12,
    color: palette.sectionTitle,
    textTransform: 'uppercase',
  },
  day: { ...textPresets.amount, fontSize: 24 },
  checkedInCount: { fontFamily: typefaces.sansBold, color: palette.text },
});
