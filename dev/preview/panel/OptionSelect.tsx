import type { ReactElement } from 'react';

interface OptionSelectProps<Value> {
  label: string;
  /** Values by their displayed name. They are compared as JSON. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSelect<Value>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<Value>): ReactElement {
  const names = Object.keys(options);
  const selectedName = names.find(
    name => JSON.stringify(options[name]) === JSON.stringify(value),
  );

  function selectOption(name: string): void {
    const selectedValue = options[name];
    if (selectedValue !== undefined) {
      onChange(selectedValue);
    }
  }

  return (
    <label>
      {label}
      <select
        value={selectedName ?? 'Custom'}
        onChange={event => selectOption(event.target.value)}
      >
        {selectedName === undefined && <option>Custom</option>}
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
