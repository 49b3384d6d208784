import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The first group shares its top border with the header.
  attachedBody: { paddingTop: 0, marginTop: -1 },
});
