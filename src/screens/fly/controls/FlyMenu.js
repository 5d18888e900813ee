import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SpringPressable from '../../../components/SpringPressable';
import { useServices } from '../../../context/ServicesContext';
import { useBookmarkHere } from '../../../hooks/useBookmarkHere';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

const TILE_STYLE = { flexBasis: '40%', flexGrow: 1 };

/** The actions without a button of their own, as tiles for a gloved hand. */
export default function FlyMenu({ onEnterMode, onOpenSheet, onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { positionSharing, settings } = useServices();
  const sharing = useMutation({ mutationFn: () => positionSharing.sharePosition() });
  const bookmarkHere = useBookmarkHere();
  const sunlightMeters = useSetting('sunlightMeters');
  const hasMap = useMapComponents() !== null;

  const actions = [
    { name: 'preflight', icon: 'checkmark-done', onPress: () => navigation.navigate('Preflight') },
    { name: 'route', icon: 'trail-sign-outline', onPress: () => onOpenSheet({ name: 'route' }) },
    { name: 'bookmarkHere', icon: 'bookmark-outline', onPress: bookmarkHere },
    { name: 'sharePosition', icon: 'share-outline', onPress: () => sharing.mutate() },
    {
      name: 'ruler',
      icon: 'ruler',
      iconSet: 'material',
      disabled: !hasMap,
      onPress: () => onEnterMode('ruler'),
    },
    { name: 'editLayout', icon: 'grid-outline', onPress: () => onEnterMode('editor') },
    {
      name: sunlightMeters ? 'darkMeters' : 'sunlightMeters',
      icon: sunlightMeters ? 'moon-outline' : 'sunny-outline',
      onPress: () => settings.updateSettings({ sunlightMeters: !sunlightMeters }),
    },
    { name: 'lockTouch', icon: 'lock-closed-outline', onPress: () => onEnterMode('locked') },
  ];

  return (
    <BottomSheet title={t('fly.menu.title')} hasScrim={false} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ name, icon, iconSet, disabled, onPress }) => (
          <SpringPressable
            key={name}
            disabled={disabled}
            style={TILE_STYLE}
            className="min-h-[68px] grow flex-row items-center gap-2 rounded-card border border-divider bg-card py-2 pl-2.5 pr-1"
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <IconTile name={icon} iconSet={iconSet} />
            <AppText variant="chip" className="flex-1" maxFontSizeMultiplier={1}>
              {t(`fly.menu.${name}`)}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </BottomSheet>
  );
}
