import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryBoundary,
  Screen,
  SkeletonList,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import type { QueryState } from '../../../components/states/QueryBoundary';
import {
  applyOrder,
  type SortItem,
} from '../../../components/sorting/sortItems';
import { SortList } from '../../../components/sorting/SortList';

interface SortOrderEditorProps {
  title: string;
  subtitle?: string;
  query: QueryState<SortItem[]>;
  onSave: (ids: string[]) => Promise<void>;
}

export function SortOrderEditor({
  query,
  onSave,
  ...headerProps
}: SortOrderEditorProps): ReactElement {
  const { t } = useTranslation('units');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const storedItems = query.data ?? [];
  const items = applyOrder(storedItems, draftIds);
  const isDirty = items.some((item, index) => item !== storedItems[index]);

  async function saveOrder(): Promise<void> {
    setIsSaving(true);
    try {
      await onSave(items.map(item => item.id));
      showToast(t('order.saved'));
      navigation.goBack();
    } catch (error) {
      setIsSaving(false);
      showErrorToast(error);
    }
  }

  return (
    <Screen
      {...headerProps}
      layout="list"
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('order.save')}
          disabled={!isDirty}
          loading={isSaving}
          onPress={saveOrder}
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList shape="row" count={6} />}
      >
        {() => (
          <SortList
            items={items}
            onChange={sortedItems =>
              setDraftIds(sortedItems.map(item => item.id))
            }
          />
        )}
      </QueryBoundary>
      <UnsavedChangesGuard enabled={isDirty && !isSaving} />
    </Screen>
  );
}
