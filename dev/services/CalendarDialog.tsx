import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../../src/Services/device-services';

const CELL_SIZE = 44;

interface CalendarButtonProps {
  text: string;
  label?: string;
  isSelected?: boolean;
  onPress: () => void;
}

function CalendarButton({ text, label, isSelected, onPress }: CalendarButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.cell, isSelected && styles.selectedCell]}
      onPress={onPress}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{text}</Text>
    </Pressable>
  );
}

/** Stands in for the platform's date dialog. */
export function CalendarDialog({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = eachDayOfInterval({ start: startOfWeek(month), end: endOfMonth(month) });

  function renderDay(day: Date): ReactElement {
    const date = format(day, 'yyyy-MM-dd');
    return isSameMonth(day, month) ? (
      <CalendarButton
        key={date}
        text={format(day, 'd')}
        label={format(day, 'MMMM d, yyyy')}
        isSelected={date === value}
        onPress={() => onSelect(date)}
      />
    ) : (
      <View key={date} style={styles.cell} />
    );
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <View style={styles.header}>
            <CalendarButton
              text="‹"
              label="Previous month"
              onPress={() => setMonth(addMonths(month, -1))}
            />
            <Text style={styles.text}>{format(month, 'MMMM yyyy')}</Text>
            <CalendarButton
              text="›"
              label="Next month"
              onPress={() => setMonth(addMonths(month, 1))}
            />
          </View>
          <View style={styles.grid}>{days.map(renderDay)}</View>
          <CalendarButton text="Cancel" label="Close calendar" onPress={onDismiss} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#000000B3',
  },
  dialog: { padding: 12, borderRadius: 14, backgroundColor: '#2C2C2E' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { width: 7 * CELL_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: CELL_SIZE, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderRadius: CELL_SIZE / 2, backgroundColor: '#FFFFFF' },
  text: { color: '#FFFFFF', fontSize: 17 },
  selectedText: { color: '#000000' },
});
