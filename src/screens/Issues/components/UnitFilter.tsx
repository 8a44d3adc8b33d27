import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FilterChip,
  TextField,
} from '../../../components';
import { MAX_NAME_LENGTH } from '../../../domain';
import { useFormatters } from '../../../i18n';

interface UnitFilterProps {
  value: string | undefined;
  onChange: (unitNumber: string | undefined) => void;
}

export function UnitFilter({ value, onChange }: UnitFilterProps): ReactElement {
  const { t } = useTranslation(['issues', 'common']);
  const { formatUnitLabel } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [text, setText] = useState('');

  function openSheet(): void {
    setText(value ?? '');
    setIsSheetVisible(true);
  }

  function applyFilter(unitNumber: string): void {
    setIsSheetVisible(false);
    onChange(unitNumber.trim() || undefined);
  }

  return (
    <>
      <FilterChip
        label={value ? formatUnitLabel(value) : t('fields.unit')}
        selected={value !== undefined}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('fields.unit')}
        footer={
          <>
            <Button
              label={t('common:actions.search')}
              onPress={() => applyFilter(text)}
            />
            {value ? (
              <Button
                variant="secondary"
                label={t('filters.anyUnit')}
                onPress={() => applyFilter('')}
              />
            ) : null}
          </>
        }
      >
        <TextField
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          label={t('filters.unitNumber')}
          maxLength={MAX_NAME_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => applyFilter(text)}
        />
      </BottomSheet>
    </>
  );
}
