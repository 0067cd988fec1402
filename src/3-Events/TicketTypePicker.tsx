import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';
import { RowContent } from '../Components/RowCard';
import { formatCents } from '../Formatting/money';
import { palette, spacing, statePresets, textPresets } from '../theme';
import type { PricedTicketType } from './walk-up-fields';

interface TicketTypePickerProps {
  ticketTypes: PricedTicketType[];
  selectedId: string | undefined;
  onSelect: (ticketTypeId: string) => void;
}

export function TicketTypePicker({
  ticketTypes,
  selectedId,
  onSelect,
}: TicketTypePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Ticket type" style={styles.group}>
      <Text style={textPresets.fieldLabel}>Ticket type</Text>
      {ticketTypes.map(({ id, name, priceCents }) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={({ pressed }) => pressed && statePresets.pressed}
        >
          <Card style={[styles.option, id === selectedId && styles.selectedOption]}>
            <RowContent
              title={name}
              leading={<Icon name={id === selectedId ? 'radiobox-marked' : 'radiobox-blank'} />}
              trailing={
                <Text style={textPresets.bodyBold}>
                  {priceCents === 0 ? 'Free' : formatCents(priceCents)}
                </Text>
              }
            />
          </Card>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  option: { borderWidth: 1, borderColor: palette.card },
  selectedOption: { borderColor: palette.accent },
});
