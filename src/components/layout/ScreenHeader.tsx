import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { CompanyLogo } from '../CompanyLogo';
import { GradientFill } from '../GradientFill';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { Row } from './Row';

export interface ScreenHeaderProps {
  /** Large on a tab's root; compact beside a back or close button. */
  title: string;
  maxTitleLineCount?: number;
  overline?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Icon buttons or a chip after the title. */
  actions?: ReactNode;
  /** Moves `actions` below a title that would otherwise have to wrap. */
  wrapActions?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  maxTitleLineCount = 2,
  overline,
  subtitle,
  onBack,
  onClose,
  actions,
  wrapActions = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const largeTitleVariant = isNarrow ? 'title' : 'headline';
  const isCompact = Boolean(onBack ?? onClose);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientFill colors={theme.headerGradient} />
      <Row
        wrap={wrapActions}
        style={[styles.titleRow, isCompact && styles.compactTitleRow]}
      >
        {onBack && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('actions.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            accessibilityLabel={t('actions.close')}
            onPress={onClose}
          />
        )}
        <View style={wrapActions ? styles.fullTitles : styles.titles}>
          {overline ? (
            <Text
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            >
              {overline}
            </Text>
          ) : null}
          <Row gap={spacing.sm}>
            {!isCompact && <CompanyLogo size={28} />}
            <Text
              role="heading"
              variant={isCompact ? 'subtitle' : largeTitleVariant}
              numberOfLines={maxTitleLineCount}
              style={styles.title}
            >
              {title}
            </Text>
          </Row>
          {subtitle ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <Row gap={spacing.sm}>{actions}</Row> : null}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  titleRow: { minHeight: sizes.porterTarget },
  compactTitleRow: { minHeight: sizes.target, marginHorizontal: -spacing.xs },
  titles: { flex: 1 },
  fullTitles: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
