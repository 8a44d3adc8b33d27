import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { GradientFill, Row, Text, useTheme } from '../../../components';
import { styles } from '../styles';
import { BuildingsIllustration } from './BuildingsIllustration';

const LOGO_MOON_PATH =
  'M50.5 33.3A21 21 0 1 0 74.7 57.5A17.5 17.5 0 0 1 50.5 33.3Z';
const LOGO_STAR_PATH =
  'M66 35Q67 41 73 42Q67 43 66 49Q65 43 59 42Q65 41 66 35Z';

export function SignInHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const { colors, headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <GradientFill colors={headerGradient} />
      <View style={styles.brand}>
        <Row>
          <View aria-hidden>
            <Svg width={42} height={42} viewBox="32 32 44 44">
              <Path d={LOGO_MOON_PATH} fill={colors.primary} />
              <Path d={LOGO_STAR_PATH} fill={colors.text} />
            </Svg>
          </View>
          <Text
            role="heading"
            variant="headline"
            allowFontScaling={false}
            style={styles.appName}
          >
            {t('appName')}
          </Text>
        </Row>
        <Text color="textMuted" align="center">
          {t('signIn.tagline')}
        </Text>
      </View>
      <BuildingsIllustration />
    </View>
  );
}
