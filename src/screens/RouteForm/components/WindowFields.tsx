import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconLabel,
  Row,
  SelectField,
  TimePickerSheet,
} from '../../../components';
import { isOvernightWindow } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { RouteFieldProps } from '../routeFormSchema';
import { styles } from '../styles';

function TimeField({
  control,
  name,
}: RouteFieldProps & { name: 'windowStart' | 'windowEnd' }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeOfDay } = useFormatters();
  const { field } = useController({ control, name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t(`form.${name}`);
  return (
    <View style={styles.fill}>
      <SelectField
        label={label}
        value={formatTimeOfDay(field.value)}
        onPress={() => setIsPickerVisible(true)}
      />
      <TimePickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={label}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export function WindowFields({ control }: RouteFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [windowStart, windowEnd] = useWatch({
    control,
    name: ['windowStart', 'windowEnd'],
  });
  return (
    <>
      <Row>
        <TimeField control={control} name="windowStart" />
        <TimeField control={control} name="windowEnd" />
      </Row>
      {isOvernightWindow(windowStart, windowEnd) && (
        <IconLabel icon="moon" color="accent" label={t('form.overnight')} />
      )}
    </>
  );
}
