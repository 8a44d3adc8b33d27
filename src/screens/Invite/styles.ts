import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // A tile is at least as wide as its label, so that large text does not break a word.
  roleTile: { flex: 0, flexGrow: 1, flexBasis: 'auto', minWidth: '28%' },
});
