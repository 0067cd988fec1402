import { type ReactElement, useState } from 'react';

import { PickerField } from '../Components/FieldForm/PickerField';
import { useToday } from '../Components/use-today';
import { formatDay } from '../Formatting/dates';
import { useServices } from '../Services/app-services';

interface DueDateFieldProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: string | null): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        label="Due date"
        valueText={dueDate && formatDay(dueDate)}
        placeholder="No due date"
        icon="calendar-blank-outline"
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        onClear={() => selectDate(null)}
      />
      {isPickerOpen && (
        <DatePicker
          value={dueDate ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
