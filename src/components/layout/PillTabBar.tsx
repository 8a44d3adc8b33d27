import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { CountBadge } from '../CountBadge';
import { GradientFill } from '../GradientFill';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badgeCount?: number;
}

interface TabButtonProps {
  tab: TabItem;
  active: boolean;
  onPress: () => void;
}

function TabButton({ tab, active, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { label, badgeCount = 0 } = tab;
  const color = active ? 'background' : 'textMuted';
  // Five Spanish labels fill a narrow window at scale 1.
  const maxFontScale = useIsNarrowWindow() ? 1 : MAX_FONT_SCALE.compact;
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={
        badgeCount > 0 ? t('badge.label', { label, count: badgeCount }) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={active ? styles.pill : styles.stack}>
        {active && <GradientFill />}
        <Icon
          name={active ? tab.activeIcon : tab.icon}
          size={active ? 22 : 24}
          color={color}
        />
        <Text
          variant={active ? 'captionStrong' : 'footnote'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale}
          style={active && styles.activeLabel}
        >
          {label}
        </Text>
      </View>
      <CountBadge
        count={badgeCount}
        style={active ? styles.pillBadge : styles.iconBadge}
      />
    </Touchable>
  );
}

interface PillTabBarProps {
  tabs: readonly TabItem[];
  activeKey: string;
  onSelect: (key: string) => void;
}

export function PillTabBar({
  tabs,
  activeKey,
  onSelect,
}: PillTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        isNarrow && styles.narrowBar,
        { paddingBottom: Math.max(insets.bottom, 10) },
      ]}
    >
      {tabs.map(tab => (
        <TabButton
          key={tab.key}
          tab={tab}
          active={tab.key === activeKey}
          onPress={() => onSelect(tab.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowBar: { gap: spacing.xxs, paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: sizes.target },
  stack: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    height: sizes.target,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: sizes.target,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  activeLabel: { flexShrink: 1, fontWeight: '700' },
  pillBadge: { position: 'absolute', top: -6, right: -2 },
  iconBadge: {
    position: 'absolute',
    top: -4,
    left: '50%',
    marginLeft: spacing.xs,
  },
});
