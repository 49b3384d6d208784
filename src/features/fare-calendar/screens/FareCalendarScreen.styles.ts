import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ body: { paddingTop: 0 } });
