import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  /** Also the screen-reader label. */
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={props.placeholder}
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon="close-circle"
            accessibilityLabel={t('fields.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
