import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';

import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';
import { ProgressBar } from '../Components/ProgressBar';
import { Chevron, RowCard, RowContent } from '../Components/RowCard';
import { METHOD_ICONS } from '../Components/TransactionCard';
import { WarningCard } from '../Components/WarningCard';
import { formatPercentage } from '../Formatting/payments';
import { formatCount } from '../Formatting/text';
import type { CardReader } from '../Services/card-terminal';
import { useReaderSummary } from '../State/payment-summaries';
import { palette, spacing, textPresets } from '../theme';

const LOW_BATTERY_LEVEL = 0.2;

export function DiscoveredReaderCard({
  reader,
  onPress,
}: {
  reader: CardReader;
  onPress: () => void;
}): ReactElement {
  return (
    <RowCard
      title={reader.modelName}
      subtitle={reader.serialNumber}
      leading={<Icon name={METHOD_ICONS.reader} />}
      trailing={<Chevron />}
      onPress={onPress}
    />
  );
}

export function PairedReaderCard({
  reader,
  isConnected,
}: {
  reader: CardReader;
  isConnected: boolean;
}): ReactElement {
  const summary = useReaderSummary();
  const batteryLevel = isConnected ? reader.batteryLevel : null;

  return (
    <>
      <Card style={styles.card}>
        <RowContent
          title={reader.modelName}
          subtitle={reader.serialNumber}
          leading={<Icon name={METHOD_ICONS.reader} />}
        />
        <Text style={isConnected ? styles.connected : textPresets.body}>{summary}</Text>
        {batteryLevel !== null && <ProgressBar value={batteryLevel} total={1} />}
      </Card>
      {batteryLevel !== null && batteryLevel < LOW_BATTERY_LEVEL && (
        <WarningCard title="Battery is low" message="Charge the reader soon." />
      )}
    </>
  );
}

export function ActivityCard({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <RowCard
      title={title}
      subtitle={subtitle}
      leading={<ActivityIndicator color={palette.accent} aria-hidden />}
    />
  );
}

interface UpdateOfferCardProps {
  maxMinutes: number;
  isDisabled: boolean;
  onInstall: () => void;
}

export function UpdateOfferCard({
  maxMinutes,
  isDisabled,
  onInstall,
}: UpdateOfferCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RowContent
        title="Update available"
        subtitle={`It takes up to ${formatCount(maxMinutes, 'minute')} and needs 50% battery. The reader can't take payments meanwhile.`}
        leading={<Icon name="update" />}
      />
      <Button label="Install update" kind="accent" isDisabled={isDisabled} onPress={onInstall} />
    </Card>
  );
}

interface UpdateProgressCardProps {
  progress: number;
  maxMinutes: number;
}

export function UpdateProgressCard({
  progress,
  maxMinutes,
}: UpdateProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RowContent
        title={`Updating the reader · ${formatPercentage(progress)}`}
        subtitle={`Keep Lapel open and the reader nearby. This can take up to ${formatCount(maxMinutes, 'minute')}.`}
        leading={<Icon name="update" />}
      />
      <ProgressBar value={progress} total={1} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.inset },
  connected: { ...textPresets.body, color: palette.success },
});
