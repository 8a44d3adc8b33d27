import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChip, Row } from '../../../components';
import { PropertyScopePicker } from '../../../components/schedule/PropertyScopePicker';
import { useAllProperties } from '../../../services/propertyQueries';
import type { PropertyScope } from '../../../types/schedule';
import { styles } from '../styles';

interface ScheduleToolbarProps {
  scope: PropertyScope;
  onScopeChange: (scope: PropertyScope) => void;
  onCancel: () => void;
}

export function ScheduleToolbar({
  scope,
  onScopeChange,
  onCancel,
}: ScheduleToolbarProps): ReactElement {
  const { t } = useTranslation('schedule');
  const propertiesQuery = useAllProperties();
  const isFiltered = Boolean(scope.region ?? scope.propertyId);
  return (
    <Row>
      <PropertyScopePicker
        propertiesQuery={propertiesQuery}
        value={scope}
        onChange={onScopeChange}
      >
        {(label, openPicker) => (
          <ChoiceChip
            role="button"
            trailingIcon="chevron-down"
            label={isFiltered ? label : t('scope.allShort')}
            accessibilityLabel={label}
            selected={isFiltered}
            onPress={openPicker}
            style={styles.fill}
          />
        )}
      </PropertyScopePicker>
      <Button
        variant="secondary"
        size="small"
        icon="ban"
        label={t('cancel.open')}
        onPress={onCancel}
      />
    </Row>
  );
}
