import { analyticsRoutes } from './features/analytics/routes.ts';
import { archiveRoutes } from './features/archive/routes.ts';
import { assignmentRoutes } from './features/assignments/routes.ts';
import { passwordRoutes } from './features/auth/passwordRoutes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { companyRoutes } from './features/company/routes.ts';
import { complianceRoutes } from './features/compliance/routes.ts';
import { dashboardRoutes } from './features/dashboard/routes.ts';
import { eventRoutes } from './features/events/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { hoursRoutes } from './features/hours/routes.ts';
import { invitationRoutes } from './features/invitations/routes.ts';
import { issueRoutes } from './features/issues/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { messageRoutes } from './features/messages/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { pickupRoutes } from './features/pickups/routes.ts';
import { progressRoutes } from './features/progress/routes.ts';
import { propertyRoutes } from './features/properties/routes.ts';
import { retentionRoutes } from './features/retention/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { residentRoutes } from './features/residents/routes.ts';
import { returnVisitRoutes } from './features/returnVisits/routes.ts';
import { scheduleRoutes } from './features/schedule/routes.ts';
import { serviceRouteRoutes } from './features/serviceRoutes/routes.ts';
import { shiftRoutes } from './features/shifts/routes.ts';
import { unitImportRoutes } from './features/unitImports/routes.ts';
import { buildingRoutes } from './features/units/buildingRoutes.ts';
import { unitRoutes } from './features/units/unitRoutes.ts';
import { userRoutes } from './features/users/routes.ts';
import { createRouter } from './http/router.ts';

const featureRouters = [
  analyticsRoutes,
  archiveRoutes,
  assignmentRoutes,
  authRoutes,
  buildingRoutes,
  companyRoutes,
  complianceRoutes,
  dashboardRoutes,
  eventRoutes,
  healthRoutes,
  hoursRoutes,
  invitationRoutes,
  issueRoutes,
  mediaRoutes,
  messageRoutes,
  notificationRoutes,
  passwordRoutes,
  pickupRoutes,
  progressRoutes,
  propertyRoutes,
  retentionRoutes,
  reportRoutes,
  residentRoutes,
  returnVisitRoutes,
  scheduleRoutes,
  serviceRouteRoutes,
  shiftRoutes,
  unitImportRoutes,
  unitRoutes,
  userRoutes,
];

/** Every route of the JSON API. */
export const apiRoutes = createRouter();

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
  description: 'Each operation lists the roles that may call it.',
});
for (const featureRouter of featureRouters) {
  apiRoutes.route('/', featureRouter);
}
