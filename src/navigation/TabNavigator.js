import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_ICONS } from '../config/tabs';
import FlightsScreen from '../screens/flights/FlightsScreen';
import FlyScreen from '../screens/fly/FlyScreen';
import MapsScreen from '../screens/maps/MapsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import ScreenFrame from './ScreenFrame';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Fly', component: FlyScreen, hasMap: true },
  { name: 'Routes', component: RoutesScreen },
  { name: 'Flights', component: FlightsScreen },
  { name: 'Maps', component: MapsScreen },
  { name: 'More', component: MoreScreen },
];

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component, hasMap }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon: TAB_ICONS[name] }}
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
