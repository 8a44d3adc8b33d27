import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { properties } from '../../src/database/schema/properties.ts';
import { reportRequests } from '../../src/database/schema/reports.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { requireFound } from '../../src/errors.ts';
import { generateReport } from '../../src/features/reports/generationService.ts';
import { MAX_GENERATION_ATTEMPT_COUNT } from '../../src/features/reports/schemas.ts';

/** Produces the report states that otherwise take hours to reach. */
export function createReportRoutes(dependencies: Dependencies): Hono {
  const { database, clock, eventBus } = dependencies;
  const routes = new Hono();

  // Generates and sends the report, or its correction, without waiting for the send time.
  routes.post('/reports/:propertyId/:serviceDate', async context => {
    const { propertyId, serviceDate } = context.req.param();
    const [property] = await database
      .select()
      .from(properties)
      .where(eq(properties.id, propertyId));
    await generateReport(dependencies, {
      property: requireFound(property, `property ${propertyId}`),
      serviceDate,
    });
    eventBus.publish({ topic: 'reports', propertyId });
    return context.body(null, 204);
  });

  // Records that every attempt to generate the report has failed.
  routes.post('/reports/:propertyId/:serviceDate/failure', async context => {
    await database.insert(reportRequests).values({
      ...context.req.param(),
      changedAt: clock.now(),
      nextAttemptAt: clock.now(),
      failureCount: MAX_GENERATION_ATTEMPT_COUNT,
    });
    return context.body(null, 204);
  });
  return routes;
}
