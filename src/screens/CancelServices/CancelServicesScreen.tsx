import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ChipRow,
  ChoiceChip,
  FormTextField,
  QueryBoundary,
  Screen,
  SectionTitle,
  SkeletonList,
  UnsavedChangesGuard,
  useToast,
} from '../../components';
import { MAX_REASON_LENGTH } from '../../domain';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useCancellationPreview,
  useCancelServices,
} from '../../services/scheduleQueries';
import type { CancellationScope } from '../../types/schedule';
import type { RootScreenProps } from '../../types/navigation';
import { CancellationImpact } from './components/CancellationImpact';
import { ScopeFields } from './components/ScopeFields';
import { ServiceSummary } from './components/ServiceSummary';

const PRESET_REASONS = ['holiday', 'weather', 'access'] as const;

const cancellationSchema = z.object({
  reason: z.string().trim().min(1).max(MAX_REASON_LENGTH),
});

export function CancelServicesScreen({
  navigation,
  route,
}: RootScreenProps<'CancelServices'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { showToast, showErrorToast } = useToast();
  const [scope, setScope] = useState<CancellationScope>(route.params);
  const previewQuery = useCancellationPreview(scope);
  const { mutateAsync: cancelServices } = useCancelServices();
  const { control, formState, handleSubmit, setValue } = useValidatedForm(
    cancellationSchema,
    { defaultValues: { reason: '' } },
  );
  const { isDirty, isSubmitting } = formState;
  const currentReason = useWatch({ control, name: 'reason' });
  const count = previewQuery.data?.serviceCount;

  const submitForm = handleSubmit(async ({ reason }) => {
    try {
      const { serviceCount } = await cancelServices({ ...scope, reason });
      showToast(t('week.cancelled', { count: serviceCount }));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen
      title={t('cancel.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="danger"
          icon="ban"
          label={count ? t('cancel.confirm', { count }) : t('cancel.title')}
          disabled={!count}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {scope.scheduledServiceId ? (
        <ServiceSummary serviceId={scope.scheduledServiceId} />
      ) : (
        <ScopeFields scope={scope} onChange={setScope} />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('cancel.reason')}
        placeholder={t('cancel.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      <ChipRow>
        {PRESET_REASONS.map(preset => t(`cancel.presets.${preset}`)).map(
          reason => (
            <ChoiceChip
              key={reason}
              label={reason}
              selected={reason === currentReason}
              onPress={() =>
                setValue('reason', reason, { shouldValidate: true })
              }
            />
          ),
        )}
      </ChipRow>
      <SectionTitle title={t('cancel.impact')} />
      <QueryBoundary query={previewQuery} skeleton={<SkeletonList count={1} />}>
        {preview => <CancellationImpact preview={preview} />}
      </QueryBoundary>
      <UnsavedChangesGuard enabled={isDirty && !isSubmitting} />
    </Screen>
  );
}
