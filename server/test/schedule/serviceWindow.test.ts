import { describe, expect, it } from 'vitest';
import { getServiceWindow } from '../../src/features/schedule/serviceWindow.ts';
import { SERVICE_WINDOW_CASES } from '../support/serviceWindowCases.ts';

describe('getServiceWindow', () => {
  it.each(SERVICE_WINDOW_CASES)('$name', testCase => {
    expect(getServiceWindow(testCase)).toEqual({
      windowStartAt: new Date(testCase.expectedWindowStartAt),
      windowEndAt: new Date(testCase.expectedWindowEndAt),
      autoCloseAt: new Date(testCase.expectedAutoCloseAt),
    });
  });
});
