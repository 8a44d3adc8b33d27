import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { filterBySearchText } from '../../domain';
import { CheckRow } from '../forms/CheckRow';
import { SearchField } from '../forms/SearchField';
import type { IconName } from '../Icon';
import { Text } from '../Text';

/** A longer list is virtualized and has a search field. */
const MAX_SHORT_LIST_LENGTH = 8;

export type OptionValue = string | number | null;

export interface PickerOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Searched but not shown. */
  keywords?: string;
  disabled?: boolean;
}

export interface OptionSourceProps<Value> {
  options: readonly PickerOption<Value>[];
  searchPlaceholder?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface OptionListProps<Value> extends OptionSourceProps<Value> {
  role: 'radio' | 'checkbox';
  isSelected: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

function getOptionText({
  label,
  description = '',
  keywords = '',
}: PickerOption<unknown>): string {
  return `${label} ${description} ${keywords}`;
}

function ListMessage({ text }: { text: string }): ReactElement {
  return (
    <Text color="textMuted" align="center" style={styles.message}>
      {text}
    </Text>
  );
}

export function OptionList<Value extends OptionValue>({
  options,
  searchPlaceholder,
  emptyMessage,
  role,
  isSelected,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = useMemo(
    () => filterBySearchText(options, searchText, getOptionText),
    [options, searchText],
  );

  function renderOption({
    value,
    label,
    description,
    icon,
    disabled,
  }: PickerOption<Value>): ReactElement {
    return (
      <CheckRow
        role={role}
        label={label}
        description={description}
        icon={icon}
        disabled={disabled}
        checked={isSelected(value)}
        onChange={() => onSelect(value)}
      />
    );
  }

  if (options.length === 0) {
    return <ListMessage text={emptyMessage ?? t('pickers.noOptions')} />;
  }
  if (options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.padded}
      >
        {options.map(option => (
          <View key={String(option.value)}>{renderOption(option)}</View>
        ))}
      </ScrollView>
    );
  }
  return (
    <View style={styles.longList}>
      <View style={styles.padded}>
        <SearchField
          placeholder={searchPlaceholder ?? t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        // A new key resets the scroll offset, so the first match is visible.
        key={searchText}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <ListMessage text={t('pickers.noMatches', { searchText })} />
        }
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  longList: { height: 520, flexShrink: 1 },
  padded: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  message: { padding: spacing.xl },
});
