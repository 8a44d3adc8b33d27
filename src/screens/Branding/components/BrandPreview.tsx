import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Chip,
  CompanyLogo,
  GradientFill,
  ProgressRing,
  Row,
  Text,
  ThemeProvider,
  useTheme,
} from '../../../components';
import type { Branding } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { styles } from '../styles';

const SAMPLE_PROGRESS_PCT = 72;

function PreviewContent(): ReactElement {
  const { t } = useTranslation('branding', { keyPrefix: 'preview' });
  const { headerGradient } = useTheme();
  const { company } = useCurrentUser();
  return (
    <Card style={styles.preview}>
      <GradientFill colors={headerGradient} />
      <Row>
        <CompanyLogo size={40} companyName={company.name} />
        <View style={styles.fill}>
          <Text variant="footnote" color="textMuted">
            {t('title')}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {company.name}
          </Text>
        </View>
        <Chip icon="walk" color="accent" label={t('status')} />
      </Row>
      <Row>
        <ProgressRing color="primary" percent={SAMPLE_PROGRESS_PCT} />
        <Button
          icon="time"
          label={t('action')}
          onPress={() => {}}
          style={styles.fill}
        />
      </Row>
    </Card>
  );
}

/** Shows the app's own components in unsaved colors. It is not interactive. */
export function BrandPreview(branding: Branding): ReactElement {
  return (
    <View aria-hidden>
      <ThemeProvider {...branding}>
        <PreviewContent />
      </ThemeProvider>
    </View>
  );
}
