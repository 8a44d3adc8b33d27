import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortNaturally } from '../../domain';
import { Button } from '../Button';
import { Row } from '../layout/Row';
import { ItemList } from '../layout/ItemList';
import { Text } from '../Text';
import { moveItem, type SortItem } from './sortItems';
import { styles } from './styles';
import { SortRow } from './SortRow';

interface SortListProps {
  items: SortItem[];
  onChange: (items: SortItem[]) => void;
}

export function SortList({ items, onChange }: SortListProps): ReactElement {
  const { t } = useTranslation('units');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  /** The first press selects an item; the second moves it to the pressed position. */
  function handlePress(item: SortItem, index: number): void {
    if (selectedId === null) {
      setSelectedId(item.id);
    } else {
      onChange(moveItem(items, selectedId, index));
      setSelectedId(null);
    }
  }

  return (
    <ItemList
      data={items}
      keyExtractor={item => item.id}
      ListHeaderComponent={
        <>
          <Row>
            <Button
              variant="secondary"
              size="small"
              icon="list"
              label={t('order.natural')}
              onPress={() => onChange(sortNaturally(items, item => item.name))}
              style={styles.fill}
            />
            <Button
              variant="secondary"
              size="small"
              icon="swap-vertical"
              label={t('order.reverse')}
              onPress={() => onChange([...items].reverse())}
              style={styles.fill}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {t('order.instructions')}
          </Text>
        </>
      }
      renderItem={({ item, index }) => (
        <SortRow
          title={item.title}
          index={index}
          itemCount={items.length}
          isSelected={item.id === selectedId}
          onPress={() => handlePress(item, index)}
          onMove={targetIndex =>
            onChange(moveItem(items, item.id, targetIndex))
          }
        />
      )}
    />
  );
}
