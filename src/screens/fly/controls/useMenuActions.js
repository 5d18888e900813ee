import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isAirTransport } from '../../../config/transportTypes';
import { useServices } from '../../../context/ServicesContext';
import { useBookmarkHere } from '../../../hooks/useBookmarkHere';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useSetting } from '../../../hooks/useSettings';

/** Returns `{ labelKey, icon, iconSet, disabled, onPress }` for each tile of the Fly menu. */
export function useMenuActions({ onEnterMode, onOpenSheet }) {
  const navigation = useNavigation();
  const { positionSharing, settings } = useServices();
  const sharingMutation = useMutation({ mutationFn: () => positionSharing.sharePosition() });
  const bookmarkHere = useBookmarkHere();
  const sunlightMeters = useSetting('sunlightMeters');
  const thermalAction = {
    labelKey: 'thermals.title',
    icon: 'sync',
    onPress: () => onOpenSheet({ name: 'thermals' }),
  };
  const isAir = isAirTransport(useSetting('transport'));
  const hasMap = useMapComponents() !== null;

  return [
    {
      labelKey: 'fly.menu.preflight',
      icon: 'checkmark-done',
      onPress: () => navigation.navigate('Preflight'),
    },
    {
      labelKey: 'airspace.today.title',
      icon: 'layers-outline',
      onPress: () => navigation.navigate('TodayAirspace'),
    },
    {
      labelKey: 'fly.menu.route',
      icon: 'trail-sign-outline',
      onPress: () => onOpenSheet({ name: 'route' }),
    },
    ...(isAir ? [thermalAction] : []),
    { labelKey: 'fly.menu.bookmarkHere', icon: 'bookmark-outline', onPress: bookmarkHere },
    {
      labelKey: 'fly.menu.sharePosition',
      icon: 'share-outline',
      onPress: () => sharingMutation.mutate(),
    },
    {
      labelKey: 'fly.menu.ruler',
      icon: 'ruler',
      iconSet: 'material',
      disabled: !hasMap,
      onPress: () => onEnterMode('ruler'),
    },
    { labelKey: 'fly.menu.editLayout', icon: 'grid-outline', onPress: () => onEnterMode('editor') },
    {
      labelKey: sunlightMeters ? 'fly.menu.darkMeters' : 'fly.menu.sunlightMeters',
      icon: sunlightMeters ? 'moon-outline' : 'sunny-outline',
      onPress: () => settings.updateSettings({ sunlightMeters: !sunlightMeters }),
    },
  ];
}
