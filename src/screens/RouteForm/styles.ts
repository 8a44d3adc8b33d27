import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekday: { minWidth: '22%' },
  sortList: { height: 480, flexShrink: 1 },
});
