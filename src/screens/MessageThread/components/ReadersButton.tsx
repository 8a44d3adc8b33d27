import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, BottomSheet, IconButton, ListRow } from '../../../components';
import type { MessageThread } from '../../../services/messageQueries';

export function ReadersButton({
  readers,
}: Pick<MessageThread, 'readers'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="people-outline"
        accessibilityLabel={t('readers.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('readers.title')}
        subtitle={t('readers.explanation')}
        onClose={() => setIsOpen(false)}
      >
        <View>
          {readers.map(({ id, displayName, role }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={t(`common:roles.${role}`)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
