import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../features/auth/actor.ts';
import { listPropertyIssueCounts } from '../../features/issues/service.ts';
import { listThreadUnreadCounts } from '../../features/messages/threadService.ts';
import type { Section } from '../paths.ts';

export type BadgeCounts = Partial<Record<Section, number>>;

/** Returns the numbers of unacknowledged issues and unread messages by property id. */
export async function loadBadgeCounts(
  dependencies: Dependencies,
  actor: Actor,
  onlyPropertyId?: string,
): Promise<Record<string, BadgeCounts>> {
  const [issueCounts, messageCounts] = await Promise.all([
    listPropertyIssueCounts(dependencies, actor, onlyPropertyId),
    listThreadUnreadCounts(dependencies, actor, onlyPropertyId),
  ]);
  const countsByProperty: Record<string, BadgeCounts> = {};
  for (const { propertyId, unacknowledgedCount } of issueCounts) {
    countsByProperty[propertyId] = { issues: unacknowledgedCount };
  }
  for (const { propertyId, unreadCount } of messageCounts) {
    countsByProperty[propertyId] = {
      ...countsByProperty[propertyId],
      messages: unreadCount,
    };
  }
  return countsByProperty;
}
