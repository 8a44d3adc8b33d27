import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

export async function checkHealth({
  database,
  logger,
}: Dependencies): Promise<void> {
  try {
    await database.execute('select 1');
  } catch (error) {
    logger.warn({ error }, 'health check failed');
    throw new ApiError('service_unavailable', 'the database does not answer');
  }
}
