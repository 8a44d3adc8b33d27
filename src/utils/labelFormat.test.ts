import { createI18n } from '../i18n/createI18n';
import { createLabelFormatters } from './labelFormat';

const english = createLabelFormatters(createI18n('en').t);
const NOW = '2027-01-08T03:00:00Z';

it.each([
  [112 * 60_000, '1 h 52 min'],
  [59.7 * 60_000, '1 h'],
  [-60_000, '0 min'],
  [null, '—'],
])('formats a duration of %s ms', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

it.each([
  ['2027-01-08T03:04:00Z', 'just now'],
  ['2027-01-08T02:59:01Z', 'just now'],
  ['2027-01-08T02:59:00Z', '1 min ago'],
  ['2027-01-07T23:30:00Z', '3 h ago'],
  ['2027-01-06T02:00:00Z', '2 days ago'],
])('formats %s relative to now', (instant, expected) => {
  expect(english.formatRelativeTime(instant, NOW)).toBe(expected);
});

it.each([
  ['4', 'Building 4'],
  ['B', 'Building B'],
  ['12A', 'Building 12A'],
  ['Oak', 'Oak'],
  ['Building 4', 'Building 4'],
  ['North House', 'North House'],
])('formats the building label %s', (label, expected) => {
  expect(english.formatBuildingLabel(label)).toBe(expected);
});

it.each([
  ['Luis Ortega', 'Luis O.'],
  [' Ana  María Álvarez ', 'Ana Á.'],
  ['Tess', 'Tess'],
])('shortens the name "%s"', (displayName, expected) => {
  expect(english.formatShortName(displayName)).toBe(expected);
});

it.each([
  ['nothing_at_door', 'Nothing at door'],
  ['Wet paint: stairs', 'Wet paint: stairs'],
])('formats the pickup reason "%s"', (reason, expected) => {
  expect(english.formatPickupReason(reason)).toBe(expected);
});
