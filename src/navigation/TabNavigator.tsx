import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CollectionScreen } from '../screens/CollectionScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WishlistScreen } from '../screens/WishlistScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      {/* While hidden, Insights would otherwise recompute its statistics after every edit. */}
      <Tab.Screen name="Insights" component={InsightsScreen} options={{ freezeOnBlur: true }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
