import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  statusText: { flex: 1, gap: spacing.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  buildingGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  buildingCell: { flexGrow: 1, width: '50%', padding: spacing.xs },
  buildingCard: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  anomalies: { paddingBottom: spacing.sm },
});
