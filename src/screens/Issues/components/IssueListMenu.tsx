import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  useToast,
  type SheetAction,
} from '../../../components';
import { isUnacknowledged, MAX_BULK_ISSUE_COUNT } from '../../../domain';
import {
  useBulkIssueAction,
  useExportIssues,
  type Issue,
  type IssueFilter,
} from '../../../services/issueQueries';

interface IssueListMenuProps {
  filter: IssueFilter;
  /** The loaded issues. The bulk action applies to no other. */
  issues: Issue[];
  bulkAction: 'acknowledge' | 'resolve';
}

export function IssueListMenu({
  filter,
  issues,
  bulkAction,
}: IssueListMenuProps): ReactElement {
  const { t } = useTranslation('issues');
  const { showToast, showErrorToast } = useToast();
  const exportMutation = useExportIssues();
  const bulkMutation = useBulkIssueAction(bulkAction);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  // Fixed when the confirmation opens, so that it excludes an issue that arrives meanwhile.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const eligibleIds = issues
    .filter(({ status }) =>
      bulkAction === 'resolve'
        ? status === 'acknowledged'
        : isUnacknowledged(status),
    )
    .slice(0, MAX_BULK_ISSUE_COUNT)
    .map(issue => issue.id);
  const actions: SheetAction[] = [
    {
      icon: 'share-outline',
      label: t('list.export'),
      description: t('list.exportDescription'),
      onPress: () => exportMutation.mutate(filter, { onError: showErrorToast }),
    },
  ];
  if (eligibleIds.length > 0) {
    actions.unshift({
      icon: 'checkmark-done',
      label: t(`list.${bulkAction}All`, { count: eligibleIds.length }),
      onPress: () => setSelectedIds(eligibleIds),
    });
  }

  function applyBulkAction(): void {
    bulkMutation.mutate(selectedIds, {
      onSuccess({ changedCount: count }) {
        setSelectedIds([]);
        showToast(
          t(bulkAction === 'resolve' ? 'resolvedCount' : 'acknowledgedCount', {
            count,
          }),
        );
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('list.moreActions')}
        loading={exportMutation.isPending}
        disabled={issues.length === 0}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('title')}
        actions={actions}
      />
      <ConfirmSheet
        visible={selectedIds.length > 0}
        onClose={() => setSelectedIds([])}
        title={t(`list.${bulkAction}All`, { count: selectedIds.length })}
        message={t(`list.${bulkAction}AllMessage`)}
        confirmLabel={t(bulkAction)}
        loading={bulkMutation.isPending}
        onConfirm={applyBulkAction}
      />
    </>
  );
}
