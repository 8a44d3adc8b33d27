import { useState, type ReactElement } from 'react';

import {
  FilterChip,
  OptionPickerSheet,
  type PickerOption,
} from '../../../components';

interface OptionFilterProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <FilterChip
        label={options.find(option => option.value === value)?.label ?? title}
        selected={value !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet<Value | null>
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value ?? null}
        onChange={selectedValue => onChange(selectedValue ?? undefined)}
      />
    </>
  );
}
