import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useGarage } from '../hooks/useGarage.js';
import { PartsTab } from '../screens/parts/PartsTab.js';
import { ShoppingTab } from '../screens/shopping/ShoppingTab.js';
import { TasksTab } from '../screens/tasks/TasksTab.js';
import { VehicleListTab } from '../screens/vehicles/VehicleListTab.js';
import { CreateButton } from './CreateButton.js';
import { renderScreenLayout } from './renderScreenLayout.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const { canEdit } = useGarage();

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <TabBar {...tabBarProps} centerButton={canEdit && <CreateButton />} />
      )}
    >
      <Tabs.Screen name="Garage" component={VehicleListTab} options={{ icon: faWarehouse }} />
      <Tabs.Screen name="Tasks" component={TasksTab} options={{ icon: faListCheck }} />
      <Tabs.Screen name="Parts" component={PartsTab} options={{ icon: faGears }} />
      <Tabs.Screen name="Shopping" component={ShoppingTab} options={{ icon: faCartShopping }} />
    </Tabs.Navigator>
  );
}
