import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ footerButton: { flex: 1 } });
