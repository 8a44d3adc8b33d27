import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  importButton: { flex: 3 },
  addButton: { flex: 5 },
});
