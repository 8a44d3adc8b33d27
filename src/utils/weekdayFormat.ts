const MIN_RANGE_LENGTH = 3;

/** Returns "Sun–Thu" for consecutive weekdays and "Mon, Wed, Fri" for others. */
export function formatWeekdayList(
  weekdays: readonly number[],
  formatWeekday: (weekday: number) => string,
): string {
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  const isConsecutive = last - first + 1 === weekdays.length;
  if (isConsecutive && weekdays.length >= MIN_RANGE_LENGTH) {
    return `${formatWeekday(first)}–${formatWeekday(last)}`;
  }
  return [...weekdays]
    .sort((left, right) => left - right)
    .map(weekday => formatWeekday(weekday))
    .join(', ');
}
