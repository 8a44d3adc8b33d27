import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Row } from '../layout/Row';
import { BottomSheet } from '../overlays/BottomSheet';
import { ModalLayer, type ModalControlProps } from '../overlays/ModalLayer';
import { SheetPanel } from '../overlays/SheetPanel';
import {
  OptionList,
  type OptionSourceProps,
  type OptionValue,
} from './OptionList';

interface PickerSheetProps<Value>
  extends ModalControlProps, OptionSourceProps<Value> {
  title: string;
  subtitle?: string;
}

interface OptionPickerSheetProps<Value> extends PickerSheetProps<Value> {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** Picks one option and closes. An option whose value is null can stand for "All" or "None". */
export function OptionPickerSheet<Value extends OptionValue>({
  visible,
  onClose,
  title,
  subtitle,
  value,
  onChange,
  ...listProps
}: OptionPickerSheetProps<Value>): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      scrollable={false}
    >
      <OptionList
        {...listProps}
        role="radio"
        isSelected={optionValue => optionValue === value}
        onSelect={optionValue => {
          onClose();
          onChange(optionValue);
        }}
      />
    </BottomSheet>
  );
}

interface MultiOptionPickerSheetProps<Value> extends PickerSheetProps<Value> {
  values: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}

function MultiOptionPanel<Value extends OptionValue>({
  onClose,
  title,
  subtitle,
  values,
  onChange,
  ...listProps
}: Omit<MultiOptionPickerSheetProps<Value>, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const [draftValues, setDraftValues] = useState<Value[]>([...values]);
  const selectedCount = draftValues.length;

  function toggleValue(value: Value): void {
    setDraftValues(current =>
      current.includes(value)
        ? current.filter(other => other !== value)
        : [...current, value],
    );
  }

  return (
    <SheetPanel
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      scrollable={false}
      footer={
        <Row>
          <Button
            label={t('actions.clear')}
            variant="secondary"
            disabled={selectedCount === 0}
            onPress={() => setDraftValues([])}
            style={styles.clearButton}
          />
          <Button
            label={
              selectedCount > 0
                ? t('pickers.doneWithCount', { selectedCount })
                : t('actions.done')
            }
            onPress={() => {
              onClose();
              onChange(draftValues);
            }}
            style={styles.doneButton}
          />
        </Row>
      }
    >
      <OptionList
        {...listProps}
        role="checkbox"
        isSelected={value => draftValues.includes(value)}
        onSelect={toggleValue}
      />
    </SheetPanel>
  );
}

/** Picks several options. `onChange` is called on Done; closing discards the selection. */
export function MultiOptionPickerSheet<Value extends OptionValue>({
  visible,
  ...panelProps
}: MultiOptionPickerSheetProps<Value>): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={panelProps.onClose}>
      <MultiOptionPanel {...panelProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  clearButton: { flex: 1 },
  doneButton: { flex: 2 },
});
