import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { toLocalDate } from '../../Formatting/dates';
import { MIN_TOUCH_SIZE, palette, spacing, statePresets, textPresets } from '../../theme';
import type { DatePickerProps } from '../device-services';

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />;
}

/** The library's component would reset the open dialog whenever a callback's identity changes. */
function DateDialog({ value, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(toLocalDate(date)));
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

/**
 * UIDatePicker reports a change when the month wheel turns, and none when the selected day is
 * tapped. A change is therefore a draft, which Done confirms.
 */
function InlineCalendar({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const [draftDate, setDraftDate] = useState(() => parseISO(value));

  return (
    <View>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={palette.accent}
        style={styles.calendar}
        value={draftDate}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
      <View style={styles.buttonRow}>
        <CalendarButton label="Cancel" onPress={() => onDismiss()} />
        <CalendarButton label="Done" onPress={() => onSelect(toLocalDate(draftDate))} />
      </View>
    </View>
  );
}

function CalendarButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && statePresets.pressed]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  buttonRow: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.page },
  buttonLabel: { ...textPresets.bodyBold, color: palette.accent },
});
