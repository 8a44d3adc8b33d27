import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { styles } from './styles';

interface SortRowProps {
  title: string;
  index: number;
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
}

export function SortRow({
  title,
  index,
  itemCount,
  isSelected,
  onPress,
  onMove,
}: SortRowProps): ReactElement {
  const { t } = useTranslation('units');
  const theme = useTheme();
  const selectedStyle = {
    borderColor: theme.colors.primary,
    backgroundColor: theme.selectedBackground,
  };
  return (
    <View style={[styles.row, isSelected && selectedStyle]}>
      <ListRow
        title={title}
        subtitle={isSelected ? t('order.chooseTarget') : undefined}
        subtitleColor="primary"
        leading={
          <Text
            variant="captionStrong"
            color="textMuted"
            align="center"
            style={styles.position}
          >
            {index + 1}
          </Text>
        }
        trailing={null}
        onPress={onPress}
        style={styles.fill}
      />
      <IconButton
        variant="plain"
        icon="arrow-up"
        accessibilityLabel={t('order.moveUp', { title })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        accessibilityLabel={t('order.moveDown', { title })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
