import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { useNow } from '../../../hooks/useNow';

interface ShiftFrameProps extends ComponentProps<typeof Screen> {
  clockInAt: string;
}

/** A Screen with the shift timer. It receives its content as props, so a tick re-renders none of it. */
export function ShiftFrame({
  clockInAt,
  ...screenProps
}: ShiftFrameProps): ReactElement {
  const { t } = useTranslation('routeRun');
  const totalMinutes = Math.max(0, differenceInMinutes(useNow(), clockInAt));
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return <Screen {...screenProps} subtitle={t('timer', { hours, minutes })} />;
}
