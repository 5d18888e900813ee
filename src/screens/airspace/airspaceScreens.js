import AirspaceMapScreen from './AirspaceMapScreen';
import AirspaceScreen from './AirspaceScreen';
import TodayAirspaceScreen from './TodayAirspaceScreen';

export const AIRSPACE_SCREENS = [
  { name: 'Airspace', component: AirspaceScreen },
  { name: 'AirspaceMap', component: AirspaceMapScreen, hasMap: true },
  { name: 'TodayAirspace', component: TodayAirspaceScreen },
];
