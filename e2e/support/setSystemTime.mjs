// Preloaded into a server command, so that its clock agrees with the test server's.
import { mock } from 'node:test';

mock.timers.enable({
  apis: ['Date'],
  now: Date.parse(process.env.SYSTEM_TIME),
});
