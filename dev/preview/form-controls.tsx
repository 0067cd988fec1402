import type { ReactElement } from 'react';

interface SelectControlProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value?: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectControlProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxControlProps {
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({ label, onChange }: CheckboxControlProps): ReactElement {
  return (
    <label>
      <input type="checkbox" onChange={event => onChange(event.target.checked)} /> {label}
    </label>
  );
}
