import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Text } from '../../../components';
import { styles } from '../styles';

interface ControlRowProps {
  /** Hidden from screen readers, since the control has its own label. */
  label: string;
  children: ReactNode;
}

export function ControlRow({ label, children }: ControlRowProps): ReactElement {
  return (
    <Row gap={0}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="textMuted"
        style={styles.controlLabel}
      >
        {label}
      </Text>
      <View style={styles.fill}>{children}</View>
    </Row>
  );
}
