import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../screens/About/About.screen';
import { AddToGridScreen } from '../screens/AddToGrid/AddToGrid.screen';
import { DestinationEditorScreen } from '../screens/DestinationEditor/DestinationEditor.screen';
import { DestinationsScreen } from '../screens/Destinations/Destinations.screen';
import { GridScreen } from '../screens/Grid/Grid.screen';
import { GridManagerScreen } from '../screens/GridManager/GridManager.screen';
import { PresetsScreen } from '../screens/Presets/Presets.screen';
import { SettingsScreen } from '../screens/Settings/Settings.screen';
import { ShortcutEditorScreen } from '../screens/ShortcutEditor/ShortcutEditor.screen';
import { ShortcutsScreen } from '../screens/Shortcuts/Shortcuts.screen';
import { SubscriptionScreen } from '../screens/Subscription/Subscription.screen';
import { TaskStatusScreen } from '../screens/TaskStatus/TaskStatus.screen';
import { TileEditorScreen } from '../screens/TileEditor/TileEditor.screen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Pushes every screen as a card, because a native modal on iOS would cover the
 * sheets and the floating shelf. `getId` gives each edited record its own form.
 */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Grid" component={GridScreen} />
      <Stack.Screen name="AddToGrid" component={AddToGridScreen} />
      <Stack.Screen
        name="TileEditor"
        component={TileEditorScreen}
        getId={({ params }) => params.tileId}
        // On iOS 26 a back swipe from anywhere would take the slider's drags.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="TaskStatus" component={TaskStatusScreen} />
      <Stack.Screen name="GridManager" component={GridManagerScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Destinations" component={DestinationsScreen} />
      <Stack.Screen
        name="DestinationEditor"
        component={DestinationEditorScreen}
        getId={({ params }) => params.destinationId}
      />
      <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
      <Stack.Screen name="ShortcutEditor" component={ShortcutEditorScreen} />
      <Stack.Screen
        name="Subscription"
        component={SubscriptionScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
