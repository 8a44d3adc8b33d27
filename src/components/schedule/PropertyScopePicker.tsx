import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnloadedMessage } from '../../hooks/useUnloadedMessage';
import type { Property } from '../../types/api';
import type { PropertyScope } from '../../types/schedule';
import { listRegions } from '../../utils/regions';
import type { PickerOption } from '../pickers/OptionList';
import { OptionPickerSheet } from '../pickers/OptionPickerSheet';
import type { QueryState } from '../states/QueryBoundary';

type ScopeOption = Omit<PickerOption<string>, 'value'> & {
  scope: PropertyScope;
};

interface PropertyScopePickerProps {
  propertiesQuery: QueryState<Property[]>;
  value: PropertyScope;
  onChange: (scope: PropertyScope) => void;
  /** Renders the control that shows `label` and opens the picker. */
  children: (label: string, openPicker: () => void) => ReactElement;
}

function getScopeKey({ region = '', propertyId = '' }: PropertyScope): string {
  return `${propertyId}/${region}`;
}

/** Picks all properties, one region or one property. */
export function PropertyScopePicker({
  propertiesQuery,
  value,
  onChange,
  children,
}: PropertyScopePickerProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isVisible, setIsVisible] = useState(false);
  const unloadedMessage = useUnloadedMessage(propertiesQuery);
  const properties = propertiesQuery.data ?? [];
  const scopeOptions: ScopeOption[] = [
    { scope: {}, icon: 'apps-outline', label: t('scope.all') },
    ...listRegions(properties).map((region): ScopeOption => ({
      scope: { region },
      icon: 'map-outline',
      label: region,
      description: t('scope.region', {
        count: properties.filter(property => property.region === region).length,
      }),
    })),
    ...properties.map(({ id, name, address }): ScopeOption => ({
      scope: { propertyId: id },
      icon: 'business-outline',
      label: name,
      description: address,
    })),
  ];
  const options = scopeOptions.map(option => ({
    ...option,
    value: getScopeKey(option.scope),
  }));
  const findOption = (key: string) =>
    options.find(option => option.value === key);

  return (
    <>
      {children(
        findOption(getScopeKey(value))?.label ??
          value.region ??
          t('scope.oneProperty'),
        () => setIsVisible(true),
      )}
      <OptionPickerSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('scope.title')}
        subtitle={unloadedMessage}
        searchPlaceholder={t('scope.search')}
        options={options}
        value={getScopeKey(value)}
        onChange={key => onChange(findOption(key)?.scope ?? value)}
      />
    </>
  );
}
