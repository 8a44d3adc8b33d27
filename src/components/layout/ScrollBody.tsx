import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { BodyContext, PADDED_BODY } from './BodyContext';
import { FormScrollView } from './FormScrollView';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: RefreshHandler;
}

/** A vertical scroll view with the gutter and a gap between its children. */
export function ScrollBody({
  children,
  onRefresh,
}: ScrollBodyProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <FormScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
      ]}
    >
      <BodyContext value={PADDED_BODY}>{children}</BodyContext>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
