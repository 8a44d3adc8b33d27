import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Text } from '../../../components';
import { IssueChips } from '../../../components/issues/IssueChips';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { DisplayedIssue } from '../../../types/issues';

export function IssueSummary({
  issue,
}: {
  issue: DisplayedIssue;
}): ReactElement {
  const { t } = useTranslation('issues');
  const { formatUnitLocation } = useFormatters();
  const navigation = useNavigation();
  const { unit, unitId, note } = issue;
  const canOpenHistory = useCurrentUser().role !== 'porter' && unitId !== null;

  return (
    <>
      <Card>
        <IssueChips {...issue} />
        {note ? <Text selectable>{note}</Text> : null}
      </Card>
      {unit && (
        <Card dense>
          <ListRow
            icon="home-outline"
            title={formatUnitLocation(unit)}
            subtitle={canOpenHistory ? t('detail.unitHistory') : undefined}
            onPress={
              canOpenHistory
                ? () => navigation.navigate('UnitHistory', { unitId })
                : undefined
            }
          />
        </Card>
      )}
    </>
  );
}
