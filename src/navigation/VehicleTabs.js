import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';

import { RemovedScreen } from '../components/states/RemovedScreen.js';
import { useRecord } from '../hooks/useRecord.js';
import { VehicleChecklistsTab } from '../screens/checklists/VehicleChecklistsTab.js';
import { InstalledTab } from '../screens/installed/InstalledTab.js';
import { PhotosTab } from '../screens/photos/PhotosTab.js';
import { ServiceTab } from '../screens/service/ServiceTab.js';
import { SpecsTab } from '../screens/vehicles/SpecsTab.js';
import { renderScreenLayout } from './renderScreenLayout.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

const VEHICLE_TABS = [
  { name: 'Specs', icon: faGaugeHigh, Content: SpecsTab },
  { name: 'Photos', icon: faImages, Content: PhotosTab },
  { name: 'Service', title: 'Service History', icon: faWrench, Content: ServiceTab },
  { name: 'Installed', title: 'Installed Parts', icon: faGears, Content: InstalledTab },
  { name: 'Checklists', icon: faClipboardCheck, Content: VehicleChecklistsTab },
];

/** Reads the vehicle from the tab's own store, so that a hidden tab ignores its changes. */
const VehicleTab = memo(function VehicleTab({ Content, vehicleId }) {
  const vehicle = useRecord('vehicles', vehicleId);
  return vehicle && <Content key={vehicleId} vehicle={vehicle} />;
});

export function VehicleTabs({ route }) {
  const vehicle = useRecord('vehicles', route.params.vehicleId);
  if (!vehicle) return <RemovedScreen recordName="vehicle" />;

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {VEHICLE_TABS.map(({ name, Content, ...options }) => (
        <Tabs.Screen key={name} name={name} options={options}>
          {() => <VehicleTab Content={Content} vehicleId={vehicle.id} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
