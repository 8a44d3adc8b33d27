import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../adapters/DependenciesProvider';
import {
  Banner,
  Button,
  FormTextField,
  QueryBoundary,
  Screen,
  SkeletonList,
  UnsavedChangesGuard,
  useToast,
} from '../../components';
import { MAX_ANNOUNCEMENT_LENGTH } from '../../domain';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { hasErrorCode } from '../../services/apiErrors';
import {
  useResidentSummary,
  useSendAnnouncement,
} from '../../services/residentQueries';
import type { RootScreenProps } from '../../types/navigation';
import {
  announcementFormSchema,
  type AnnouncementForm,
} from './announcementForm';
import { ReviewSheet } from './components/ReviewSheet';

export function NewAnnouncementScreen({
  navigation,
  route,
}: RootScreenProps<'NewAnnouncement'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('residents', { keyPrefix: 'compose' });
  const { idGenerator } = useDependencies();
  const { showToast, showErrorToast } = useToast();
  const summaryQuery = useResidentSummary(propertyId);
  const summary = summaryQuery.data;
  const { mutateAsync: sendAnnouncement } = useSendAnnouncement(propertyId);
  // A retry after a lost response reuses the id, so that residents get one text.
  const [id, setId] = useState(() => idGenerator.generateId());
  const [reviewedValues, setReviewedValues] = useState<AnnouncementForm | null>(
    null,
  );
  const { control, formState, handleSubmit } = useValidatedForm(
    announcementFormSchema,
    { defaultValues: { text: '', spanishText: '' } },
  );

  const submitForm = handleSubmit(async ({ text, spanishText }) => {
    try {
      await sendAnnouncement({
        id,
        text,
        spanishText: spanishText || undefined,
      });
      showToast(t(summary?.isQuietHours ? 'deferred' : 'queued'));
      navigation.goBack();
    } catch (error) {
      if (hasErrorCode(error, 'id_conflict')) {
        setId(idGenerator.generateId());
        showToast(t('alreadySent'), 'warning');
      } else {
        showErrorToast(error);
      }
    }
    setReviewedValues(null);
  });

  return (
    <Screen
      title={t('title')}
      subtitle={summary?.propertyName}
      onBack={navigation.goBack}
      footer={
        summary && (
          <Button
            icon="send"
            label={t('review')}
            onPress={handleSubmit(values => setReviewedValues(values))}
          />
        )
      }
    >
      <QueryBoundary query={summaryQuery} skeleton={<SkeletonList count={2} />}>
        {({ isQuietHours }) => (
          <>
            {isQuietHours && <Banner icon="moon" message={t('quietHours')} />}
            <FormTextField
              control={control}
              name="text"
              label={t('text')}
              hint={t('textHint')}
              multiline
              maxLength={MAX_ANNOUNCEMENT_LENGTH}
            />
            <FormTextField
              control={control}
              name="spanishText"
              label={t('spanishText')}
              hint={t('spanishTextHint')}
              multiline
              maxLength={MAX_ANNOUNCEMENT_LENGTH}
            />
          </>
        )}
      </QueryBoundary>
      <ReviewSheet
        values={reviewedValues}
        recipientCount={summary?.subscribedCount ?? 0}
        isSending={formState.isSubmitting}
        onSend={submitForm}
        onClose={() => setReviewedValues(null)}
      />
      <UnsavedChangesGuard
        enabled={formState.isDirty && !formState.isSubmitting}
      />
    </Screen>
  );
}
