import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  IconButton,
  Row,
  SearchField,
  SwitchRow,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import type { RouteViewState } from '../hooks/useRouteView';
import { styles } from '../styles';

interface RouteToolbarProps {
  viewState: RouteViewState;
  /** Selects the number pad, whose keys suit a glove. */
  hasNumericUnits: boolean;
  /** The jump bar, which the search field replaces while it is open. */
  children: ReactNode;
}

export function RouteToolbar({
  viewState,
  hasNumericUnits,
  children,
}: RouteToolbarProps): ReactElement {
  const { t } = useTranslation(['routeRun', 'common']);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const { searchText, isPendingOnly, isReversed } = viewState.view;

  if (searchText !== null) {
    return (
      <Row gap={spacing.sm} style={styles.toolbar}>
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            inputMode={hasNumericUnits ? 'numeric' : 'text'}
            placeholder={t('search.placeholder')}
            value={searchText}
            onChangeText={viewState.setSearchText}
          />
        </View>
        <Button
          variant="ghost"
          label={t('common:actions.cancel')}
          accessibilityLabel={t('search.close')}
          onPress={() => viewState.setSearchText(null)}
        />
      </Row>
    );
  }
  return (
    <Row gap={spacing.sm} style={styles.toolbar}>
      {children}
      <IconButton
        icon="search"
        accessibilityLabel={t('search.open')}
        onPress={() => viewState.setSearchText('')}
      />
      <IconButton
        icon="options"
        variant={isPendingOnly || isReversed ? 'primary' : 'tonal'}
        accessibilityLabel={t('options.title')}
        onPress={() => setAreOptionsVisible(true)}
      />
      <BottomSheet
        visible={areOptionsVisible}
        title={t('options.title')}
        onClose={() => setAreOptionsVisible(false)}
      >
        <SwitchRow
          icon="funnel-outline"
          label={t('options.pendingOnly')}
          description={t('options.pendingOnlyHint')}
          value={isPendingOnly}
          onChange={viewState.setIsPendingOnly}
        />
        <SwitchRow
          icon="swap-vertical"
          label={t('options.reverse')}
          description={t('options.reverseHint')}
          value={isReversed}
          onChange={viewState.setIsReversed}
        />
      </BottomSheet>
    </Row>
  );
}
