import { createStackNavigator } from '@react-navigation/stack';
import PartBoundary from '../components/PartBoundary';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../hooks/useSettings';
import { AIRSPACE_SCREENS } from '../screens/airspace/airspaceScreens';
import { BACKUP_SCREENS } from '../screens/backup/backupScreens';
import { BOOKMARK_SCREENS } from '../screens/bookmarks/bookmarkScreens';
import FileDialogHost from '../screens/files/FileDialogHost';
import { FLIGHT_SCREENS } from '../screens/flights/flightScreens';
import { GLIDER_SCREENS } from '../screens/gliders/gliderScreens';
import { MAP_SCREENS } from '../screens/maps/mapScreens';
import { MORE_SCREENS } from '../screens/more/moreScreens';
import { PREFLIGHT_SCREENS } from '../screens/preflight/preflightScreens';
import { ROUTE_SCREENS } from '../screens/routes/routeScreens';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import ScreenFrame from './ScreenFrame';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// Each entry is `{ name, component, hasMap, getId }`.
const DETAIL_SCREENS = [
  ...ROUTE_SCREENS,
  ...FLIGHT_SCREENS,
  ...MAP_SCREENS,
  ...MORE_SCREENS,
  ...BACKUP_SCREENS,
  ...GLIDER_SCREENS,
  ...AIRSPACE_SCREENS,
  ...BOOKMARK_SCREENS,
  ...PREFLIGHT_SCREENS,
];

function renderScreen({ name, component, hasMap = false, getId }) {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      getId={getId}
      // The swipe back would take over drags that start near the map's left edge.
      options={hasMap ? { gestureEnabled: false } : undefined}
      layout={({ children }) => <ScreenFrame hasMap={hasMap}>{children}</ScreenFrame>}
    />
  );
}

export default function RootNavigator() {
  const { importDialogs } = useServices();
  const isRiskAccepted = useSetting('riskAccepted');
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isRiskAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {DETAIL_SCREENS.map(renderScreen)}
          </>
        ) : (
          renderScreen({ name: 'Welcome', component: WelcomeScreen })
        )}
      </Stack.Navigator>
      {isRiskAccepted && (
        <PartBoundary onError={importDialogs.closeDialog}>
          <FileDialogHost />
        </PartBoundary>
      )}
    </>
  );
}
