import { authJobHandlers } from '../features/auth/jobs.ts';
import { dashboardJobHandlers } from '../features/dashboard/jobs.ts';
import { invitationJobHandlers } from '../features/invitations/jobs.ts';
import { rateLimitJobHandlers } from '../features/rateLimits/jobs.ts';
import { issueJobHandlers } from '../features/issues/jobs.ts';
import { notificationJobHandlers } from '../features/notifications/jobs.ts';
import { retentionJobHandlers } from '../features/retention/jobs.ts';
import { reportJobHandlers } from '../features/reports/jobs.ts';
import { residentJobHandlers } from '../features/residents/jobs.ts';
import { returnVisitJobHandlers } from '../features/returnVisits/jobs.ts';
import { scheduleJobHandlers } from '../features/schedule/jobs.ts';
import { shiftJobHandlers } from '../features/shifts/jobs.ts';
import { abandonedJobHandler } from './abandonedJobs.ts';
import type { JobHandler } from './jobTypes.ts';

export const jobHandlers: JobHandler[] = [
  abandonedJobHandler,
  ...retentionJobHandlers,
  ...authJobHandlers,
  ...invitationJobHandlers,
  ...rateLimitJobHandlers,
  ...issueJobHandlers,
  ...notificationJobHandlers,
  ...scheduleJobHandlers,
  ...shiftJobHandlers,
  ...dashboardJobHandlers,
  ...residentJobHandlers,
  ...returnVisitJobHandlers,
  ...reportJobHandlers,
];
