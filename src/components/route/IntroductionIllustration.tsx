import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Row } from '../layout/Row';
import { StatusChip } from '../StatusChip';
import { Text } from '../Text';

function PhotoIllustration(): ReactElement {
  return (
    <>
      <Row>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="title" color="textMuted">
          101
        </Text>
        <Icon name="arrow-forward" color="primary" />
        <Text variant="display">102</Text>
      </Row>
      <IconCircle icon="camera" size={76} />
    </>
  );
}

function SampleRow({ number }: { number: string }): ReactElement {
  return (
    <Row style={styles.sampleRow}>
      <Text variant="unitNumber">{number}</Text>
      <Icon name="hand-left" size={26} color="primary" />
    </Row>
  );
}

function GesturesIllustration(): ReactElement {
  return (
    <>
      <Row gap={spacing.sm} style={styles.fullWidth}>
        <StatusChip status="no_bin" />
        <SampleRow number="103" />
        <Icon name="arrow-forward" color="primary" />
      </Row>
      <Row gap={spacing.sm} style={styles.fullWidth}>
        <Icon name="arrow-back" color="primary" />
        <SampleRow number="104" />
        <StatusChip status="skipped" />
      </Row>
    </>
  );
}

function OfflineIllustration(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <>
      <Row gap={spacing.lg}>
        <IconCircle
          variant="tinted"
          color="warning"
          icon="phone-portrait"
          size={76}
        />
        <Icon name="arrow-forward" color="primary" />
        <IconCircle
          variant="tinted"
          color="success"
          icon="cloud-done"
          size={76}
        />
      </Row>
      <Row wrap gap={spacing.xxl} style={styles.centered}>
        <Chip
          color="warning"
          icon="cloud-offline"
          label={t('badge.unsent', { count: 3 })}
        />
        <Chip color="success" icon="cloud-done" label={t('badge.synced')} />
      </Row>
    </>
  );
}

const ILLUSTRATIONS = {
  photo: PhotoIllustration,
  gestures: GesturesIllustration,
  offline: OfflineIllustration,
};

export function IntroductionIllustration({
  step,
}: {
  step: keyof typeof ILLUSTRATIONS;
}): ReactElement {
  const Illustration = ILLUSTRATIONS[step];
  return (
    <View aria-hidden style={styles.frame}>
      <Illustration />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 188,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  fullWidth: { alignSelf: 'stretch' },
  centered: { justifyContent: 'center', rowGap: spacing.sm },
  sampleRow: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: sizes.porterTarget + spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
