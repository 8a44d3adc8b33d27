import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UnitOutcome } from '../../domain';
import type { Photo } from '../../types/api';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OutcomeLabel } from './OutcomeLabel';
import { OutcomeThumbnail } from './OutcomeThumbnail';

const THUMBNAIL_SIZE = 64;

interface OutcomeRowProps {
  title: string;
  /** Null omits the outcome line. */
  outcome: UnitOutcome | null;
  outcomeDetail?: string | null;
  description?: string | null;
  photo: Photo | null | undefined;
  onPress?: (() => void) | null;
}

export function OutcomeRow({
  title,
  outcome,
  outcomeDetail,
  description,
  photo,
  onPress,
}: OutcomeRowProps): ReactElement {
  const content = (
    <Row>
      <OutcomeThumbnail
        outcome={outcome ?? 'pending'}
        photo={photo}
        size={THUMBNAIL_SIZE}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {outcome && <OutcomeLabel outcome={outcome} detail={outcomeDetail} />}
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={20} color="textMuted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
});
