import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow } from '../../../components';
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
      message={t('early.message')}
      confirmLabel={t('early.confirm')}
      onConfirm={confirmClockIn}
      onClose={onClose}
    >
      {assignment && (
        <ListRow
          icon="calendar"
          title={formatServiceDate(assignment.serviceDate, 'long')}
          subtitle={formatInstantWindow(
            assignment.windowStartAt,
            assignment.windowEndAt,
            assignment.property.timezone,
          )}
        />
      )}
    </ConfirmSheet>
  );
}
