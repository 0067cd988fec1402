import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette, spacing, textPresets } from '../../theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export interface ListRow {
  key: string;
  /** FlashList recycles a row's views only for another row of the same type. */
  type: string;
  render: () => ReactElement;
}

export type ListSection = ListRow[];

interface SectionOptions<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown under the title when `items` is empty. Without it, an empty section is omitted. */
  emptyText?: string;
  /** Shown after the items, and in preference to `emptyText`. */
  footerText?: string;
}

/** Builds a section of a `SectionedList`. Each section has its own item type. */
export function createSection<Item extends { id: string }>({
  key,
  title,
  action,
  items,
  renderItem,
  emptyText,
  footerText,
}: SectionOptions<Item>): ListSection {
  const rows: ListRow[] = items.map(item => ({
    key: `${key}:${item.id}`,
    type: key,
    render: () => <View style={styles.row}>{renderItem(item)}</View>,
  }));

  const message = footerText ?? (items.length === 0 ? emptyText : undefined);
  if (message !== undefined) {
    rows.push({
      key: `${key}:message`,
      type: 'message',
      render: () => <Text style={[styles.row, styles.message]}>{message}</Text>,
    });
  }
  if (rows.length > 0 && title !== undefined) {
    rows.unshift({
      key: `${key}:header`,
      type: 'header',
      render: () => <SectionHeader title={title} action={action} />,
    });
  }
  return rows;
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
  message: { ...textPresets.body, color: palette.mutedText },
});
