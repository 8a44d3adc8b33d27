import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { radii } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { formatIssueTitle } from '../../utils/issueFormat';
import { IssuePhotos } from './components/IssuePhotos';
import { IssueNotices } from './components/IssueNotices';
import { IssueSummary } from './components/IssueSummary';
import { IssueTimeline } from './components/IssueTimeline';
import { ManagerActions } from './components/ManagerActions';
import { ResolveAction } from './components/ResolveAction';
import { useDisplayedIssue } from './hooks/useDisplayedIssue';

export function IssueDetailScreen({
  navigation,
  route,
}: RootScreenProps<'IssueDetail'>): ReactElement {
  const { t } = useTranslation('issues');
  const { formatUnitLabel } = useFormatters();
  const { role } = useCurrentUser();
  const query = useDisplayedIssue(route.params.issueId);
  const { data } = query;

  // A pressed notification can replace the issue on screen; the keys then reset the unsaved input.
  function renderFooter(): ReactElement | null {
    if (data && role === 'manager') {
      return <ManagerActions key={data.id} issue={data} />;
    }
    if (data && role === 'admin' && data.status !== 'resolved') {
      return <ResolveAction key={data.id} issueId={data.id} />;
    }
    return null;
  }

  return (
    <Screen
      title={data ? formatIssueTitle(t, data) : t('detail.title')}
      subtitle={
        data?.unit
          ? `${data.propertyName} · ${formatUnitLabel(data.unit.number)}`
          : data?.propertyName
      }
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      footer={renderFooter()}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={260} radius={radii.card} />
            <SkeletonList count={2} />
          </>
        }
      >
        {issue => (
          <>
            <IssueNotices issue={issue} />
            <IssuePhotos issue={issue} />
            <IssueSummary issue={issue} />
            <IssueTimeline events={issue.timeline} timezone={issue.timezone} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
