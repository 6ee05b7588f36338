import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Grid: undefined;
  AddToGrid: { gridId: string };
  TileEditor: { tileId: string; isNew?: boolean };
  TaskStatus: undefined;
  GridManager: undefined;
  Settings: undefined;
  Presets: undefined;
  Destinations: undefined;
  DestinationEditor: { destinationId?: string; type?: 'cloud' | 'sftp' };
  Shortcuts: undefined;
  ShortcutEditor: { tileId: string };
  Subscription: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;
