import { add, type Duration } from 'date-fns';
import { tz } from '@date-fns/tz';
import type { Clock } from '../src/adapters/clock.ts';

export class FakeClock implements Clock {
  private time: Date;

  constructor(time: string | Date) {
    this.time = new Date(time);
  }

  now(): Date {
    return new Date(this.time);
  }

  setTime(time: string | Date): void {
    this.time = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.setTime(add(this.time, duration, { in: tz('UTC') }));
  }
}
