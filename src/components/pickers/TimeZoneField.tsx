import { rawTimeZones } from '@vvo/tzdb';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldFrameProps } from '../forms/FieldFrame';
import { SelectField } from '../forms/SelectField';
import type { PickerOption } from './OptionList';
import { OptionPickerSheet } from './OptionPickerSheet';

/** Lists the translated United States zones from east to west, then every other zone. */
function createTimeZoneOptions(t: TFunction): PickerOption[] {
  const translatedNames: Partial<Record<string, string>> = t('timeZones', {
    returnObjects: true,
  });
  const options = rawTimeZones.map(zone => ({
    value: zone.name,
    label: translatedNames[zone.name] ?? zone.alternativeName,
    description: zone.mainCities.slice(0, 3).join(', '),
    keywords: [
      zone.countryName,
      zone.abbreviation,
      ...zone.mainCities,
      ...zone.group,
    ].join(' '),
  }));
  return [
    ...options.filter(({ value }) => value in translatedNames).reverse(),
    ...options.filter(({ value }) => !(value in translatedNames)),
  ];
}

/** Returns the listed zone for an IANA name, which may be an alias such as "America/Detroit". */
function findListedTimeZone(timeZone: string): string | undefined {
  const listedZone =
    rawTimeZones.find(zone => zone.name === timeZone) ??
    rawTimeZones.find(zone => zone.group.includes(timeZone));
  return listedZone?.name;
}

/** Returns the name that people use for an IANA time zone, such as "Central Time". */
export function useTimeZoneName(timeZone: string): string {
  const { t } = useTranslation();
  return useMemo(() => {
    const listedTimeZone = findListedTimeZone(timeZone);
    const option = createTimeZoneOptions(t).find(
      ({ value }) => value === listedTimeZone,
    );
    return option?.label ?? timeZone;
  }, [t, timeZone]);
}

interface TimeZoneFieldProps extends FieldFrameProps {
  /** An IANA time zone name. */
  value: string;
  onChange: (timeZone: string) => void;
}

/** A select field with its own searchable picker of time zones. */
export function TimeZoneField({
  value,
  onChange,
  ...frameProps
}: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = useMemo(() => createTimeZoneOptions(t), [t]);
  const timeZoneName = useTimeZoneName(value);
  return (
    <>
      <SelectField
        {...frameProps}
        icon="globe-outline"
        value={timeZoneName}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('pickers.timeZone')}
        searchPlaceholder={t('pickers.searchTimeZones')}
        options={options}
        value={findListedTimeZone(value)}
        onChange={onChange}
      />
    </>
  );
}
