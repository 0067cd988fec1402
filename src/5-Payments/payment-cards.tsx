import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Card, CardDivider } from '../Components/Card';
import { formatCents } from '../Formatting/money';
import { spacing, textPresets } from '../theme';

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

const styles = StyleSheet.create({
  largeAmount: { ...textPresets.largeAmount, textAlign: 'center' },
  details: { paddingVertical: spacing.tight },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.page,
    paddingVertical: spacing.gap,
  },
  detailLabel: { ...textPresets.mutedBody, flexShrink: 1 },
  detailValue: { ...textPresets.body, flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
