import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SETUP_STEPS, type SetupStep } from '../domain';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { Schemas } from '../types/api';
import { Card } from './Card';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { EmptyState } from './states/EmptyState';

const STEP_CIRCLE_SIZE = 36;

const STEP_ICONS: Record<
  SetupStep,
  { illustration: IconName; action: IconName }
> = {
  property: { illustration: 'business-outline', action: 'add' },
  units: { illustration: 'home-outline', action: 'add' },
  porter: { illustration: 'people-outline', action: 'person-add' },
  route: { illustration: 'walk-outline', action: 'add' },
};

interface StepRowProps {
  step: SetupStep;
  position: number;
  nextStep: SetupStep;
  onOpenNextStep: () => void;
}

function StepRow({
  step,
  position,
  nextStep,
  onOpenNextStep,
}: StepRowProps): ReactElement {
  const { t } = useTranslation('properties');
  const isNext = step === nextStep;
  const isDone = SETUP_STEPS.indexOf(step) < SETUP_STEPS.indexOf(nextStep);
  return (
    <ListRow
      title={t(`checklist.${step}.step`)}
      titleColor={isDone ? 'textMuted' : 'text'}
      subtitle={isDone ? undefined : t(`checklist.${step}.detail`)}
      onPress={isNext ? onOpenNextStep : undefined}
      leading={
        <IconCircle
          text={String(position)}
          size={STEP_CIRCLE_SIZE}
          variant={isNext ? 'gradient' : 'raised'}
          color={isNext ? 'background' : 'textMuted'}
        />
      }
      trailing={
        isDone && (
          <Chip
            icon="checkmark-circle"
            color="success"
            label={t('checklist.done')}
          />
        )
      }
    />
  );
}

/** Leads a new company to its first service date. Renders nothing once setup is complete. */
export function SetupChecklist({
  status: { nextStep, propertyId },
}: {
  status: Schemas['SetupStatus'];
}): ReactElement | null {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  if (nextStep === null) {
    return null;
  }
  // The third row stands for both the invitation and the route.
  const lastStep = nextStep === 'route' ? 'route' : 'porter';
  const steps: SetupStep[] = ['property', 'units', lastStep];

  function openNextStep(): void {
    if (propertyId === null) {
      navigation.navigate('PropertyForm');
    } else if (nextStep === 'units') {
      navigation.navigate('Buildings', { propertyId });
    } else if (nextStep === 'porter') {
      navigation.navigate('Invite', { role: 'porter' });
    } else {
      navigation.navigate('Routes', { propertyId });
    }
  }

  return (
    <EmptyState
      compact={isNarrow}
      icon={STEP_ICONS[nextStep].illustration}
      title={t(`checklist.${nextStep}.title`)}
      message={t(`checklist.${nextStep}.message`)}
      action={{
        label: t(`checklist.${nextStep}.action`),
        icon: STEP_ICONS[nextStep].action,
        onPress: openNextStep,
      }}
    >
      <Card dense>
        {steps.map((step, index) => (
          <StepRow
            key={step}
            step={step}
            position={index + 1}
            nextStep={nextStep}
            onOpenNextStep={openNextStep}
          />
        ))}
      </Card>
    </EmptyState>
  );
}
