import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
  /** The formatted selection. */
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** A field that shows a selection and opens its picker. */
export function SelectField({
  value,
  onPress,
  placeholder,
  icon,
  disabled = false,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('fields.choose'));
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          Boolean(frameProps.error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <Text
          color={value ? 'text' : 'placeholder'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={20} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.sm },
});
