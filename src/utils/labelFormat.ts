import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

import { formatShortName, isBuildingCode, isPresetReason } from '../domain';
import type { Instant } from './dateFormat';
import { formatNumber } from './numberFormat';

export interface LabelFormatters {
  /** "1 h 52 min", rounded to minutes; "—" for null. */
  formatDuration(durationMs: number | null): string;
  /** "just now", "1 min ago", "3 h ago" or "2 days ago". */
  formatRelativeTime(instant: Instant, now: Instant): string;
  /** "Building 4" for a code; a name such as "North House" is unchanged. */
  formatBuildingLabel(label: string): string;
  /** The wording of a preset reason code; free text is unchanged. */
  formatPickupReason(reason: string): string;
  /** "Unit 418" */
  formatUnitLabel(unitNumber: string): string;
  /** "Building 4 · Unit 418" */
  formatUnitLocation(unit: { buildingLabel: string; number: string }): string;
  /** "Luis O." from "Luis Ortega". */
  formatShortName(displayName: string): string;
}

export function createLabelFormatters(t: TFunction): LabelFormatters {
  function formatBuildingLabel(label: string): string {
    return isBuildingCode(label) ? t('format.building', { label }) : label;
  }

  function formatUnitLabel(unitNumber: string): string {
    return t('format.unit', { number: unitNumber });
  }

  return {
    formatBuildingLabel,
    formatUnitLabel,

    formatDuration(durationMs) {
      if (durationMs === null) {
        return formatNumber(null);
      }
      const totalMinutes = Math.max(
        0,
        Math.round(durationMs / millisecondsInMinute),
      );
      const hours = Math.floor(totalMinutes / minutesInHour);
      const minutes = totalMinutes % minutesInHour;
      if (hours === 0) {
        return t('format.minutes', { minutes });
      }
      return minutes === 0
        ? t('format.hours', { hours })
        : t('format.hoursAndMinutes', { hours, minutes });
    },

    formatRelativeTime(instant, now) {
      const minutes = differenceInMinutes(now, instant);
      if (minutes < 1) {
        return t('format.justNow');
      }
      if (minutes < minutesInHour) {
        return t('format.minutesAgo', { minutes });
      }
      if (minutes < minutesInDay) {
        return t('format.hoursAgo', {
          hours: Math.floor(minutes / minutesInHour),
        });
      }
      return t('format.daysAgo', { count: Math.floor(minutes / minutesInDay) });
    },

    formatPickupReason(reason) {
      return isPresetReason(reason) ? t(`pickupReasons.${reason}`) : reason;
    },

    formatUnitLocation({ buildingLabel, number }) {
      return `${formatBuildingLabel(buildingLabel)} · ${formatUnitLabel(number)}`;
    },

    formatShortName,
  };
}
