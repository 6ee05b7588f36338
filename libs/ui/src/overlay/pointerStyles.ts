import { StyleSheet } from 'react-native';

export const pointerStyles = StyleSheet.create({
  none: { pointerEvents: 'none' },
  childrenOnly: { pointerEvents: 'box-none' },
});
