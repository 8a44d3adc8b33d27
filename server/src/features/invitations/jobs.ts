import { createJobHandler } from '../../jobs/jobTypes.ts';
import { invitationMailJob } from './schemas.ts';
import { sendInvitationMail } from './service.ts';

export const invitationJobHandlers = [
  createJobHandler(invitationMailJob, sendInvitationMail),
];
