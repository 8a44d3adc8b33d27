import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: keyof typeof INDICATOR_ICONS;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

/** A full-width checkbox or radio button. */
export function CheckRow({
  label,
  checked,
  onChange,
  role = 'checkbox',
  description,
  ...rowProps
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={rowProps.disabled}
      onPress={() => onChange(!checked)}
    >
      <ListRow
        {...rowProps}
        title={label}
        subtitle={description}
        trailing={
          <Icon
            name={INDICATOR_ICONS[role][checked ? 'checked' : 'unchecked']}
            size={26}
            color={checked ? 'primary' : 'placeholder'}
          />
        }
      />
    </Touchable>
  );
}
