import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

/**
 * Returns the typed navigation object. The children of a sheet or dialog render
 * outside the stack, where it lacks `push`, `replace` and the `pop` methods.
 */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
