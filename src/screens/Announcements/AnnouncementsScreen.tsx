import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  Screen,
} from '../../components';
import { SmsNotConfiguredBanner } from '../../components/SmsNotConfiguredBanner';
import {
  useAnnouncements,
  useResidentSummary,
  type Announcement,
} from '../../services/residentQueries';
import type { RootScreenProps } from '../../types/navigation';
import { AnnouncementCard } from './components/AnnouncementCard';

export function AnnouncementsScreen({
  navigation,
  route,
}: RootScreenProps<'Announcements'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('residents');
  const { data: summary } = useResidentSummary(propertyId);
  const query = useAnnouncements(propertyId);

  function renderFooter(): ReactElement {
    if (summary?.isSmsConfigured === false) {
      return <SmsNotConfiguredBanner />;
    }
    if (summary?.subscribedCount === 0) {
      return <Banner message={t('announcements.noRecipients')} />;
    }
    return (
      <Button
        icon="megaphone"
        label={t('compose.title')}
        onPress={() => navigation.navigate('NewAnnouncement', { propertyId })}
      />
    );
  }

  return (
    <Screen
      layout="list"
      title={t('announcements.title')}
      subtitle={summary?.propertyName}
      onBack={navigation.goBack}
      footer={renderFooter()}
    >
      <PagedList<Announcement>
        query={query}
        keyExtractor={announcement => announcement.id}

        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('announcements.emptyTitle')}
            message={t('announcements.emptyMessage')}
          />
        }
        renderItem={({ item }) => <AnnouncementCard announcement={item} />}
      />
    </Screen>
  );
}
