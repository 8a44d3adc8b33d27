import type { PropertyProgress } from '../../src/features/progress/schemas.ts';
import type { TestProperty, TestUser } from './factories.ts';
import { SERVICE_DATE } from './testServer.ts';

export async function getProgress(
  { admin, property }: { admin: TestUser; property: TestProperty },
  serviceDate = SERVICE_DATE,
): Promise<PropertyProgress> {
  const response = await admin.client.get(
    `/properties/${property.id}/progress?date=${serviceDate}`,
  );
  return response.body;
}
