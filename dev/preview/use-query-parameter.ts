import { useState } from 'react';

/** Keeps a control's value in the query parameter `name`, so that it survives a reload. */
export function useQueryParameter<Value extends string>(
  name: string,
  optionLabels: Record<Value, string>,
  defaultValue: NoInfer<Value>,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => {
    const parameter = new URLSearchParams(location.search).get(name) ?? '';
    return Object.hasOwn(optionLabels, parameter) ? (parameter as Value) : defaultValue;
  });

  function changeValue(newValue: Value): void {
    const url = new URL(location.href);
    url.searchParams.set(name, newValue);
    history.replaceState(history.state, '', url);
    setValue(newValue);
  }

  return [value, changeValue];
}
