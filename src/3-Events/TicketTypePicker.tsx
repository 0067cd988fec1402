import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RadioCard } from '../Components/RadioCard';
import { RowContent } from '../Components/RowCard';
import { formatCents } from '../Formatting/money';
import { spacing, textPresets } from '../theme';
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
        <RadioCard key={id} isSelected={id === selectedId} onSelect={() => onSelect(id)}>
          <RowContent
            title={name}
            trailing={
              <Text style={textPresets.bodyBold}>
                {priceCents === 0 ? 'Free' : formatCents(priceCents)}
              </Text>
            }
          />
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap, paddingBottom: spacing.gap },
});
