import CustomSourceScreen from './CustomSourceScreen';
import RegionDetailScreen from './RegionDetailScreen';
import RegionSelectionScreen from './RegionSelectionScreen';

export const MAP_SCREENS = [
  { name: 'RegionSelection', component: RegionSelectionScreen, hasMap: true },
  { name: 'RegionDetail', component: RegionDetailScreen, hasMap: true },
  { name: 'CustomSource', component: CustomSourceScreen },
];
