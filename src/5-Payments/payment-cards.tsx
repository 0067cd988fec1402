import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '../Components/Button';
import { Card, CardDivider } from '../Components/Card';
import { ErrorText } from '../Components/ErrorText';
import { Icon } from '../Components/Icon';
import { RowContent } from '../Components/RowCard';
import { formatCents } from '../Formatting/money';
import { PAYMENTS_OFFLINE_MESSAGE } from '../Formatting/payments';
import { useServices } from '../Services/app-services';
import { palette, spacing, textPresets } from '../theme';

/** It does not scale with the text size, so that the largest amount fits the narrowest phone. */
export function LargeAmount({ amountCents }: { amountCents: number }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={1} style={styles.largeAmount}>
      {formatCents(amountCents)}
    </Text>
  );
}

export interface DetailRow {
  label: string;
  /** A row without a value is omitted. */
  value: string | null;
}

export function DetailsCard({ rows }: { rows: DetailRow[] }): ReactElement {
  return (
    <Card style={styles.details}>
      {rows
        .filter(row => row.value !== null)
        .map(({ label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <CardDivider />}
            <View accessible style={styles.detailRow}>
              <Text style={styles.detailLabel}>{label}</Text>
              <Text style={styles.detailValue}>{value}</Text>
            </View>
          </Fragment>
        ))}
    </Card>
  );
}

interface WarningCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function WarningCard({ title, message, children }: WarningCardProps): ReactElement {
  return (
    <Card style={styles.warning}>
      <RowContent title={title} leading={<Icon name="alert-outline" color={palette.warning} />} />
      <ErrorText message={message} style={textPresets.body} />
      {children}
    </Card>
  );
}

/** Goes above the button that it disables. */
export function OfflineNotice(): ReactElement {
  return <ErrorText message={PAYMENTS_OFFLINE_MESSAGE} style={styles.offlineNotice} />;
}

export function OpenSettingsButton(): ReactElement {
  const { permissions } = useServices();
  return (
    <Button
      label="Open Settings"
      kind="accent"
      icon="cog-outline"
      onPress={() => void permissions.openSettings()}
    />
  );
}

const styles = StyleSheet.create({
  largeAmount: { ...textPresets.largeAmount, textAlign: 'center' },
  details: { paddingVertical: spacing.tight },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.page,
    paddingVertical: spacing.gap,
  },
  detailLabel: { ...textPresets.body, flexShrink: 1, color: palette.mutedText },
  detailValue: { ...textPresets.body, flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  warning: { gap: spacing.gap, borderWidth: 1, borderColor: palette.warning },
  offlineNotice: { ...textPresets.bodyBold, color: palette.warning, textAlign: 'center' },
});
