import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet, SelectField } from '../../../components';
import { PropertyScopePicker } from '../../../components/schedule/PropertyScopePicker';
import { addServiceDays, SCHEDULE_HORIZON_DAYS } from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';
import { useAllProperties } from '../../../services/propertyQueries';
import type { CancellationScope } from '../../../types/schedule';

interface ScopeFieldsProps {
  scope: CancellationScope;
  onChange: (scope: CancellationScope) => void;
}

export function ScopeFields({
  scope,
  onChange,
}: ScopeFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const propertiesQuery = useAllProperties();
  const { formatServiceDate } = useFormatters();
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const today = useCompanyDate();
  const { serviceDate } = scope;
  return (
    <>
      <SelectField
        label={t('cancel.date')}
        icon="calendar-outline"
        value={formatServiceDate(serviceDate, 'long')}
        onPress={() => setIsDatePickerVisible(true)}
      />
      <PropertyScopePicker
        propertiesQuery={propertiesQuery}
        value={scope}
        onChange={propertyScope => onChange({ ...propertyScope, serviceDate })}
      >
        {(label, openPicker) => (
          <SelectField
            label={t('cancel.scope')}
            icon="business-outline"
            value={label}
            onPress={openPicker}
          />
        )}
      </PropertyScopePicker>
      <DatePickerSheet
        visible={isDatePickerVisible}
        onClose={() => setIsDatePickerVisible(false)}
        title={t('cancel.date')}
        today={today}
        // A property's date can be one day behind the company's, and a window can pass midnight.
        minDate={addServiceDays(today, -1)}
        maxDate={addServiceDays(today, SCHEDULE_HORIZON_DAYS - 1)}
        value={serviceDate}
        onChange={date => onChange({ ...scope, serviceDate: date })}
      />
    </>
  );
}
