import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../features/auth/actor.ts';
import { listPropertyIssueCounts } from '../../features/issues/service.ts';
import type { BadgeCounts } from './Navigation.tsx';

export async function loadBadgeCounts(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<BadgeCounts> {
  const issueCounts = await listPropertyIssueCounts(dependencies, actor);
  return {
    issues: issueCounts.find(counts => counts.propertyId === propertyId)
      ?.unacknowledgedCount,
  };
}
