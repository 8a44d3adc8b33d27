import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, Screen } from '../../components';
import { useCurrentAssignments } from '../../hooks/useCurrentAssignments';
import { useStoredIssueDraft } from '../../services/issueDraft';
import type { RootScreenProps } from '../../types/navigation';
import { ReportForm } from './components/ReportForm';

export function ReportIssueScreen({
  navigation,
  route,
}: RootScreenProps<'ReportIssue'>): ReactElement {
  const { t } = useTranslation('issues');
  const assignmentsQuery = useCurrentAssignments();
  const { data: storedDraft = null, isPending: isLoadingDraft } =
    useStoredIssueDraft();
  const assignments = assignmentsQuery.data ?? [];

  // A draft names its property, so it can be sent after its assignment has ended.
  if (!isLoadingDraft && (storedDraft || assignments.length > 0)) {
    return (
      <ReportForm
        assignments={assignments}
        storedDraft={storedDraft}
        params={route.params}
      />
    );
  }
  return (
    <Screen title={t('report.title')} onClose={navigation.goBack}>
      {!isLoadingDraft && (
        <QueryBoundary query={assignmentsQuery}>
          {() => (
            <EmptyState
              icon="moon-outline"
              title={t('report.noRoutesTitle')}
              message={t('report.noRoutesMessage')}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
