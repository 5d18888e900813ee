import AirspaceMapScreen from './AirspaceMapScreen';
import AirspaceScreen from './AirspaceScreen';

export const AIRSPACE_SCREENS = [
  { name: 'Airspace', component: AirspaceScreen },
  { name: 'AirspaceMap', component: AirspaceMapScreen, hasMap: true },
];
