import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import type { MessageLink } from '../../../services/messageQueries';
import { styles } from '../styles';
import { MessageLinkRow } from './MessageLinkRow';

interface DraftLinkRowProps {
  link: MessageLink | undefined;
  isLoading: boolean;
  onRemove: () => void;
}

export function DraftLinkRow({
  link,
  isLoading,
  onRemove,
}: DraftLinkRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const removeButton = (
    <IconButton
      variant="plain"
      icon="close"
      accessibilityLabel={t('link.remove')}
      onPress={onRemove}
    />
  );
  return link ? (
    <MessageLinkRow link={link} trailing={removeButton} />
  ) : (
    <ListRow
      icon="link"
      iconColor={isLoading ? 'textMuted' : 'warning'}
      title={t(isLoading ? 'link.loading' : 'link.unavailable')}
      trailing={removeButton}
      style={styles.link}
    />
  );
}
