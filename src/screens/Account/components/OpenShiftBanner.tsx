import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useCurrentAssignments } from '../../../hooks/useCurrentAssignments';
import { hasOpenShift } from '../../../hooks/useOpenAssignment';

/** Warns that signing out leaves the shift open. Renders nothing without an open shift. */
export function OpenShiftBanner({
  onOpenRoute,
}: {
  onOpenRoute: (assignmentId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('account');
  const assignment = useCurrentAssignments().data?.find(hasOpenShift);
  if (!assignment) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="time"
      title={t('signOut.openShiftTitle')}
      message={t('signOut.openShiftMessage')}
      action={{
        label: t('signOut.view'),
        onPress: () => onOpenRoute(assignment.id),
      }}
    />
  );
}
