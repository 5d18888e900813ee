import GliderEditorScreen from './GliderEditorScreen';
import GlidersScreen from './GlidersScreen';

export const GLIDER_SCREENS = [
  { name: 'Gliders', component: GlidersScreen },
  { name: 'GliderEditor', component: GliderEditorScreen },
];
