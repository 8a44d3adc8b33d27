import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  EmptyState,
  PagedList,
  useToast,
} from '../../../components';
import type { ArchiveUnit } from '../../../services/archiveQueries';
import {
  useReturnVisits,
  useWithdrawReturnVisit,
} from '../../../services/returnVisitQueries';
import { ReturnVisitCard } from './ReturnVisitCard';

export function ReturnVisitList({ unit }: { unit: ArchiveUnit }): ReactElement {
  const { t } = useTranslation('archive');
  const { showToast, showErrorToast } = useToast();
  const [selectedVisitId, setSelectedVisitId] = useState<string | null>(null);
  const query = useReturnVisits({
    propertyId: unit.propertyId,
    unitId: unit.id,
  });
  const withdrawal = useWithdrawReturnVisit();

  function withdrawSelectedVisit(): void {
    if (selectedVisitId) {
      withdrawal.mutate(selectedVisitId, {
        onSuccess: () => showToast(t('returnVisit.withdraw.done')),
        onError: showErrorToast,
        onSettled: () => setSelectedVisitId(null),
      });
    }
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={visit => visit.id}
        renderItem={({ item }) => (
          <ReturnVisitCard
            visit={item}

            onWithdraw={() => setSelectedVisitId(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon="return-up-back"
            title={t('returnVisit.empty.title')}
            message={t('returnVisit.empty.message')}
          />
        }
      />
      <ConfirmSheet
        visible={selectedVisitId !== null}
        onClose={() => setSelectedVisitId(null)}
        title={t('returnVisit.withdraw.title')}
        message={t('returnVisit.withdraw.message')}
        confirmLabel={t('returnVisit.withdraw.confirm')}
        destructive
        loading={withdrawal.isPending}
        onConfirm={withdrawSelectedVisit}
      />
    </>
  );
}
