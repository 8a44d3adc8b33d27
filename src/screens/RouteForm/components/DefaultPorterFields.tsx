import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components';
import { WEEKDAYS } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { findSharedPorterIds, type RouteFieldProps } from '../routeFormSchema';
import { PortersField } from './PortersField';

export function DefaultPorterFields({
  control,
}: RouteFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatWeekday } = useFormatters();
  const serviceDays = useWatch({ control, name: 'serviceDays' });
  const { value: porterIdsByWeekday, onChange } = useController({
    control,
    name: 'porterIdsByWeekday',
  }).field;
  const [isShared, setIsShared] = useState(
    findSharedPorterIds({ serviceDays, porterIdsByWeekday }) !== undefined,
  );
  const firstDayPorterIds = porterIdsByWeekday[serviceDays[0] ?? 0] ?? [];

  function setPorters(weekdays: number[], porterIds: string[]): void {
    onChange(
      porterIdsByWeekday.map((currentIds, weekday) =>
        weekdays.includes(weekday) ? porterIds : currentIds,
      ),
    );
  }

  function changeSharing(shouldShare: boolean): void {
    setIsShared(shouldShare);
    if (shouldShare) {
      setPorters(WEEKDAYS, firstDayPorterIds);
    }
  }

  return (
    <>
      <SwitchRow
        label={t('form.samePorters')}
        value={isShared}
        onChange={changeSharing}
      />
      {isShared ? (
        <PortersField
          label={t('form.everyNight')}
          porterIds={firstDayPorterIds}
          onChange={porterIds => setPorters(WEEKDAYS, porterIds)}
        />
      ) : (
        serviceDays.map(weekday => (
          <PortersField
            key={weekday}
            label={formatWeekday(weekday, 'long')}
            porterIds={porterIdsByWeekday[weekday] ?? []}
            onChange={porterIds => setPorters([weekday], porterIds)}
          />
        ))
      )}
    </>
  );
}
