import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../adapters/DependenciesProvider';
import {
  Banner,
  Button,
  IconButton,
  QueryBoundary,
  Screen,
  Skeleton,
  useToast,
} from '../../components';
import { SmsNotConfiguredBanner } from '../../components/SmsNotConfiguredBanner';
import { radii } from '../../constants/theme';
import {
  useResidentSummary,
  useSharePoster,
  type ResidentSummary,
} from '../../services/residentQueries';
import type { RootScreenProps } from '../../types/navigation';
import { QrCodeCard } from './components/QrCodeCard';
import { ResidentRows } from './components/ResidentRows';
import { RotateCodeButton } from './components/RotateCodeButton';

export function ResidentQrScreen({
  navigation,
  route,
}: RootScreenProps<'ResidentQr'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('residents');
  const { sharing } = useDependencies();
  const { showErrorToast } = useToast();
  const query = useResidentSummary(propertyId);
  const posterSharing = useSharePoster(propertyId);
  const activeSummary = query.data?.isArchived ? undefined : query.data;

  function shareLink({ propertyName, registrationUrl }: ResidentSummary): void {
    sharing
      .shareText(t('code.shareText', { propertyName, registrationUrl }))
      .catch(showErrorToast);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={query.data?.propertyName}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={
        activeSummary && (
          <IconButton
            icon="share-outline"
            accessibilityLabel={t('code.shareLink')}
            onPress={() => shareLink(activeSummary)}
          />
        )
      }
      footer={
        activeSummary && (
          <Button
            icon="print"
            label={t('code.sharePoster')}
            loading={posterSharing.isPending}
            onPress={() =>
              posterSharing.mutate(undefined, { onError: showErrorToast })
            }
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={320} radius={radii.card} />
            <Skeleton height={140} radius={radii.card} />
          </>
        }
      >
        {summary => (
          <>
            {!summary.isSmsConfigured && <SmsNotConfiguredBanner />}
            {summary.isArchived ? (
              <Banner icon="archive" message={t('code.archived')} />
            ) : (
              <QrCodeCard summary={summary} />
            )}
            <ResidentRows propertyId={propertyId} summary={summary} />
            {!summary.isArchived && (
              <RotateCodeButton propertyId={propertyId} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
