import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { DatePickerProps } from '../../src/Services/device-services';
import { CalendarDialog } from './CalendarDialog';

export interface FakeDatePicker {
  DatePicker: ComponentType<DatePickerProps>;
  /** Selects the `YYYY-MM-DD` `date` in the open picker, whichever month it shows. */
  selectDate(date: string): void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const listeners = new Set<(date: string) => void>();

  function DatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
    useEffect(() => {
      listeners.add(onSelect);
      return () => {
        listeners.delete(onSelect);
      };
    }, [onSelect]);

    return <CalendarDialog value={value} onSelect={onSelect} onDismiss={onDismiss} />;
  }

  return {
    DatePicker,
    selectDate(date) {
      const [listener] = listeners;
      if (listener === undefined) {
        throw new Error(`Cannot select ${date}: no DatePicker is mounted`);
      }
      listener(date);
    },
  };
}
