import { describe, expect, it } from 'vitest';
import { parseSmsCommand } from '../../src/features/residents/keywords.ts';
import { parsePhoneE164 } from '../../src/features/residents/phoneNumbers.ts';
import {
  findQuietHoursEnd,
  getReminderTime,
} from '../../src/features/residents/quietHours.ts';

describe('parsePhoneE164', () => {
  it.each([
    ['parentheses', '(214) 555-0142', '+12145550142'],
    ['periods', '214.555.0142', '+12145550142'],
    ['spaces', '602 555 0100', '+16025550100'],
    ['a national prefix', '14045550123', '+14045550123'],
    ['a country code', '+1 (305) 555-0111', '+13055550111'],
    ['en dashes', '312\u2013555\u20130156', '+13125550156'],
    ['bidirectional controls', '\u202d+1 (206) 555-0167\u202c', '+12065550167'],
    ['a Canadian number', '416-555-0123', '+14165550123'],
  ])('accepts %s', (_name, input, expectedE164) => {
    expect(parsePhoneE164(input)).toBe(expectedE164);
  });

  it.each([
    ['a missing area code', '555-0142'],
    ['an extra digit', '214-555-01422'],
    ['an unassigned area code', '(555) 555-0142'],
    ['two numbers', '214-555-0142 / 214-555-0143'],
    ['an extension', '214-555-0142 ext. 5'],
    ['an empty field', ''],
  ])('refuses %s', (_name, input) => {
    expect(parsePhoneE164(input)).toBeNull();
  });
});

describe('parseSmsCommand', () => {
  it.each([
    'STOP',
    'stopall',
    'Unsubscribe',
    'cancel',
    'End',
    'quit',
    'revoke',
    'opt out',
    ' Opt-Out.\n',
    'Stop texting me',
    '¡Alto!',
  ])('reads %j as stop', text => {
    expect(parseSmsCommand(text)).toBe('stop');
  });

  it.each(['start', 'UNSTOP'])('reads %j as start', text => {
    expect(parseSmsCommand(text)).toBe('start');
  });

  it.each(['', 'yes', 'Start time?', 'End of the hall has bags'])(
    'finds no command in %j',
    text => {
      expect(parseSmsCommand(text)).toBeNull();
    },
  );
});

describe('findQuietHoursEnd', () => {
  it.each([
    ['2027-01-08T07:59:59-06:00', '2027-01-08T08:00:00-06:00'],
    ['2027-01-08T08:00:00-06:00', null],
    ['2027-01-08T20:59:59-06:00', null],
    ['2027-01-08T21:00:00-06:00', '2027-01-09T08:00:00-06:00'],
    ['2027-03-13T22:00:00-06:00', '2027-03-14T08:00:00-05:00'],
    ['2027-11-07T01:30:00-05:00', '2027-11-07T08:00:00-06:00'],
  ])('maps %s in Chicago to %s', (instant, expectedEnd) => {
    expect(findQuietHoursEnd(new Date(instant), 'America/Chicago')).toEqual(
      expectedEnd && new Date(expectedEnd),
    );
  });
});

describe('getReminderTime', () => {
  it.each([
    ['2027-01-08T20:00:00-06:00', '2027-01-08T18:00:00-06:00'],
    ['2027-01-08T23:30:00-06:00', '2027-01-08T20:00:00-06:00'],
    ['2027-01-09T06:00:00-06:00', '2027-01-08T20:00:00-06:00'],
  ])('reminds of a window at %s at %s', (windowStartAt, expectedTime) => {
    expect(getReminderTime(new Date(windowStartAt), 'America/Chicago')).toEqual(
      new Date(expectedTime),
    );
  });
});
