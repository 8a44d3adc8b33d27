import { createJobHandler } from '../../jobs/jobTypes.ts';
import { sendReturnVisitMail } from './mailService.ts';
import { sendReturnVisitMailJob } from './schemas.ts';

export const returnVisitJobHandlers = [
  createJobHandler(sendReturnVisitMailJob, sendReturnVisitMail),
];
