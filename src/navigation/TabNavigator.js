import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FlightsScreen from '../screens/flights/FlightsScreen';
import FlyScreen from '../screens/fly/FlyScreen';
import MapsScreen from '../screens/maps/MapsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import ScreenFrame from './ScreenFrame';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Fly', component: FlyScreen, icon: 'navigate', hasMap: true },
  { name: 'Routes', component: RoutesScreen, icon: 'trail-sign' },
  { name: 'Flights', component: FlightsScreen, icon: 'albums' },
  { name: 'Maps', component: MapsScreen, icon: 'map' },
  { name: 'More', component: MoreScreen, icon: 'ellipsis-horizontal-circle' },
];

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component, icon, hasMap }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon }}
          layout={({ children }) => (
            <ScreenFrame hasMap={hasMap} isTab>
              {children}
            </ScreenFrame>
          )}
        />
      ))}
    </Tab.Navigator>
  );
}
