import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // A change made during the payment would not reach the request that is already under way.
  locked: { pointerEvents: 'none' },
});
