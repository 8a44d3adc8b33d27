import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Row } from '../layout/Row';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Bar {
  key: string;
  label: string;
  value: number | null;
  valueLabel: string;
  /** Muted text before `valueLabel`, such as the counts behind a percentage. */
  detail?: string;
  onPress?: () => void;
}

interface BarListProps {
  bars: readonly Bar[];
  /** The value of a full bar. Defaults to the largest value. */
  maxValue?: number;
}

function BarRow({
  bar,
  maxValue,
}: {
  bar: Bar;
  maxValue: number;
}): ReactElement {
  const { label, value, valueLabel, detail, onPress } = bar;
  const accessibilityLabel = [label, valueLabel, detail]
    .filter(Boolean)
    .join(', ');
  const content = (
    <View aria-hidden style={styles.content}>
      <Row gap={spacing.sm}>
        <Text style={styles.label}>{label}</Text>
        {detail ? (
          <Text
            variant="footnote"
            color="textMuted"
            align="right"
            style={styles.detail}
          >
            {detail}
          </Text>
        ) : null}
        <Text variant="bodyStrong">{valueLabel}</Text>
      </Row>
      <ProgressBar
        segments={[{ value: value ?? 0, color: 'primary' }]}
        total={maxValue}
        accessibilityLabel={label}
        height={8}
      />
    </View>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {content}
    </View>
  );
}

export function BarList({
  bars,
  maxValue = Math.max(...bars.map(({ value }) => value ?? 0)),
}: BarListProps): ReactElement {
  return (
    <View>
      {bars.map(bar => (
        <BarRow key={bar.key} bar={bar} maxValue={maxValue} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, minHeight: sizes.target, paddingVertical: spacing.sm },
  label: { flex: 1 },
  detail: { maxWidth: '40%' },
});
