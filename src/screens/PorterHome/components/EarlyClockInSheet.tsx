import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';

interface EarlyClockInSheetProps {
  /** Null hides the sheet. */
  assignment: CurrentAssignment | null;
  onConfirm: (assignment: CurrentAssignment) => void;
  onClose: () => void;
}

export function EarlyClockInSheet({
  assignment,
  onConfirm,
  onClose,
}: EarlyClockInSheetProps): ReactElement {
  const { t } = useTranslation('porterHome');
  const { formatInstantWindow, formatServiceDate } = useFormatters();
  const message =
    assignment &&
    t('early.message', {
      date: formatServiceDate(assignment.serviceDate, 'long'),
      window: formatInstantWindow(
        assignment.windowStartAt,
        assignment.windowEndAt,
        assignment.property.timezone,
      ),
    });

  function confirmClockIn(): void {
    onClose();
    if (assignment) {
      onConfirm(assignment);
    }
  }

  return (
    <ConfirmSheet
      visible={assignment !== null}
      title={t('early.title')}
      message={message ?? undefined}
      confirmLabel={t('early.confirm')}
      onConfirm={confirmClockIn}
      onClose={onClose}
    />
  );
}
