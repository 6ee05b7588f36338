import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Returns a URI to hand to another app. Android forbids `file://` there. */
export function convertToSharedUri(platformUri: string): string {
  return Platform.OS === 'android' && platformUri.startsWith('file://')
    ? new File(platformUri).contentUri
    : platformUri;
}
