import type { PickupInput } from '../sync/recordInputs';
import { useFreshFixGetter } from './useLocationFix';
import type { OpenAssignment, RouteUnit } from './useOpenAssignment';
import { useQueueActions } from './useQueueActions';

export type ResultInput = Pick<PickupInput, 'status' | 'reason' | 'photoUri'>;

/** Returns a function that queues a unit's result. It waits for neither the GPS nor the network. */
export function useRecordResult(
  assignment: OpenAssignment,
): (unit: RouteUnit, result: ResultInput) => Promise<void> {
  const { recordPickup } = useQueueActions();
  const getFreshFix = useFreshFixGetter();
  return async (unit, result) => {
    await recordPickup({
      ...result,
      assignment,
      shiftId: assignment.openShift.id,
      unit,
      locationFix: getFreshFix(),
    });
  };
}
