import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddDollScreen } from '../screens/AddDollScreen';
import { CatalogEditScreen } from '../screens/CatalogEditScreen';
import { CoverflowScreen } from '../screens/CoverflowScreen';
import { DollDetailScreen } from '../screens/DollDetailScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ItemConflictsScreen } from '../screens/ItemConflictsScreen';
import { PersonalDetailsEditScreen } from '../screens/PersonalDetailsEditScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses the native modal presentation, which would cover sheets and notices. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddDoll" component={AddDollScreen} />
      <Stack.Screen name="DollDetail" component={DollDetailScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="ItemConflicts" component={ItemConflictsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="PersonalDetailsEdit" component={PersonalDetailsEditScreen} />
        <Stack.Screen name="CatalogEdit" component={CatalogEditScreen} />
      </Stack.Group>
      {/* The swipe-back gesture would compete with these screens' horizontal gestures. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Coverflow" component={CoverflowScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
