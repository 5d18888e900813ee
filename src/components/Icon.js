import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS } from '../styles/tokens';
import TransportIcon from './TransportIcon';

const ICON_SETS = {
  ionicons: Ionicons,
  material: MaterialCommunityIcons,
  transport: TransportIcon,
};

export default function Icon({ name, iconSet = 'ionicons', size = 22, tone = 'foreground' }) {
  const IconSet = ICON_SETS[iconSet];
  return <IconSet name={name} size={size} color={COLORS[tone]} aria-hidden />;
}
