import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationAccess } from '../../hooks/useLocationAccess';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

/** Explains the need for location, ahead of the system prompt. Renders nothing without a problem. */
export function LocationProblemCard({
  access: { problem, resolveProblem },
}: {
  access: LocationAccess;
}): ReactElement | null {
  const { t } = useTranslation('porterHome');
  if (problem === null) {
    return null;
  }
  const color = problem === 'undetermined' ? 'primary' : 'warning';
  return (
    <Card borderColor={color}>
      <ListRow
        icon="location"
        iconColor={color}
        titleVariant="heading"
        title={t(`location.${problem}.title`)}
      />
      <Text color="textMuted">{t(`location.${problem}.message`)}</Text>
      <Button
        label={t(`location.${problem}.action`)}
        onPress={resolveProblem}
      />
    </Card>
  );
}
