import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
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
import { applyOrder, type SortItem } from '../sortItems';
import { SortList } from './SortList';

interface SortOrderEditorProps {
  title: string;
  subtitle?: string;
  query: QueryState<SortItem[]>;
  mutation: UseMutationResult<void, Error, string[]>;
}

export function SortOrderEditor({
  query,
  mutation,
  ...headerProps
}: SortOrderEditorProps): ReactElement {
  const { t } = useTranslation('units');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const storedItems = query.data ?? [];
  const items = applyOrder(storedItems, draftIds);
  const isDirty = items.some((item, index) => item !== storedItems[index]);

  function saveOrder(): void {
    mutation.mutate(
      items.map(item => item.id),
      {
        onSuccess() {
          showToast(t('order.saved'));
          navigation.goBack();
        },
        onError: showErrorToast,
      },
    );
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
          loading={mutation.isPending}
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
      <UnsavedChangesGuard
        enabled={isDirty && (mutation.isIdle || mutation.isError)}
      />
    </Screen>
  );
}
