import { Hono } from 'hono';
import type { AppEnvironment } from '../http/environment.ts';
import { photoArchiveRoutes } from './archive/routes.tsx';
import { compliancePageRoutes } from './compliance/routes.tsx';
import { requireSession } from './http/session.ts';
import { issueDetailRoutes } from './issues/detailRoutes.tsx';
import { issueListRoutes } from './issues/listRoutes.tsx';
import { eventStreamRoutes } from './layout/liveUpdates.tsx';
import { messagePageRoutes } from './messages/routes.tsx';
import { overviewRoutes } from './overview/routes.tsx';
import { propertyListRoutes } from './properties/routes.tsx';
import { reportPageRoutes } from './reports/routes.tsx';
import { unitLookupRoutes } from './units/lookupRoutes.tsx';
import { unitPageRoutes } from './units/routes.tsx';

const sectionRouters = [
  compliancePageRoutes,
  eventStreamRoutes,
  issueDetailRoutes,
  issueListRoutes,
  messagePageRoutes,
  overviewRoutes,
  photoArchiveRoutes,
  propertyListRoutes,
  reportPageRoutes,
  unitLookupRoutes,
  unitPageRoutes,
];

/** The pages of the Manager Portal. */
export const signedInRoutes = new Hono<AppEnvironment>();

signedInRoutes.use('/portal/*', requireSession);
for (const router of sectionRouters) {
  signedInRoutes.route('/', router);
}
