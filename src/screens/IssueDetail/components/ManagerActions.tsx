import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, useToast } from '../../../components';
import { isUnacknowledged } from '../../../domain';
import { useAcknowledgeIssue } from '../../../services/issueQueries';
import type { DisplayedIssue } from '../../../types/issues';
import { styles } from '../styles';
import { OutcomeSheet } from './OutcomeSheet';

export function ManagerActions({
  issue,
}: {
  issue: DisplayedIssue;
}): ReactElement {
  const { t } = useTranslation('issues');
  const { showToast, showErrorToast } = useToast();
  const mutation = useAcknowledgeIssue(issue.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function acknowledgeIssue(): void {
    mutation.mutate(undefined, {
      onSuccess: () => showToast(t('acknowledgedCount', { count: 1 })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Row>
        <Button
          variant="secondary"
          label={t(
            issue.outcome ? 'detail.changeOutcome' : 'detail.recordOutcome',
          )}
          onPress={() => setIsSheetVisible(true)}
          style={styles.fill}
        />
        {isUnacknowledged(issue.status) && (
          <Button
            label={t('acknowledge')}
            loading={mutation.isPending}
            onPress={acknowledgeIssue}
            style={styles.fill}
          />
        )}
      </Row>
      <OutcomeSheet
        issue={issue}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
