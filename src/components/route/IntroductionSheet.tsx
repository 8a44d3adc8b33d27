import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Row } from '../layout/Row';
import { BottomSheet } from '../overlays/BottomSheet';
import type { ModalControlProps } from '../overlays/ModalLayer';
import { Text } from '../Text';
import { IntroductionIllustration } from './IntroductionIllustration';

const STEPS = ['photo', 'gestures', 'offline'] as const;

export function IntroductionSheet({
  visible,
  onClose,
}: ModalControlProps): ReactElement {
  const { t } = useTranslation(['routeRun', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  return (
    <BottomSheet
      visible={visible}
      title={t(`introduction.${step}.title`)}
      subtitle={t('introduction.position', {
        position: stepIndex + 1,
        total: STEPS.length,
      })}
      onClose={onClose}
      onDismissed={() => setStepIndex(0)}
      footer={
        <Row>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('common:actions.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
              style={styles.backButton}
            />
          )}
          <Button
            label={t(isLastStep ? 'introduction.finish' : 'introduction.next')}
            onPress={isLastStep ? onClose : () => setStepIndex(stepIndex + 1)}
            style={styles.nextButton}
          />
        </Row>
      }
    >
      <IntroductionIllustration step={step} />
      <Text color="textMuted" aria-live="polite" style={styles.message}>
        {t(`introduction.${step}.message`)}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 88 },
  backButton: { flex: 1 },
  nextButton: { flex: 2 },
});
