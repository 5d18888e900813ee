import AboutScreen from './AboutScreen';
import ExternalAltimeterScreen from './altimeter/ExternalAltimeterScreen';
import QnhScreen from './qnh/QnhScreen';
import SettingsScreen from './settings/SettingsScreen';

export const MORE_SCREENS = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Qnh', component: QnhScreen },
  { name: 'ExternalAltimeter', component: ExternalAltimeterScreen },
  { name: 'About', component: AboutScreen },
];
