import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { useToast } from '../../../components';
import { useFreshFixGetter } from '../../../hooks/useLocationFix';
import { useQueueActions } from '../../../hooks/useQueueActions';
import { useSaveAction } from '../../../hooks/useSaveAction';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import { getSitePresence } from '../../../utils/sitePresence';

/** Returns a function that opens a shift and then its route. */
export function useClockIn(): (assignment: CurrentAssignment) => void {
  const { t } = useTranslation('porterHome');
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { clockIn } = useQueueActions();
  const { showToast } = useToast();
  const { runSave } = useSaveAction();
  const getFreshFix = useFreshFixGetter();

  return assignment => {
    // The fix that enabled the button may have expired since the last render.
    const locationFix = getFreshFix();
    const { result } = getSitePresence(
      assignment.property,
      locationFix,
      clock.getCurrentTime(),
    );
    if (locationFix === null || result !== 'inside') {
      showToast(t('presence.stale_fix.title'), 'warning');
      return;
    }
    void runSave(async () => {
      await clockIn({ assignment, locationFix });
      navigation.navigate('RouteRun', { assignmentId: assignment.id });
    });
  };
}
