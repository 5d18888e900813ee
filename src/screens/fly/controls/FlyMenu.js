import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SpringPressable from '../../../components/SpringPressable';
import { useTranslator } from '../../../hooks/useSettings';
import { useMenuActions } from './useMenuActions';

const TILE_STYLE = { flexBasis: '40%', flexGrow: 1 };

/** The actions without a button of their own, as tiles for a gloved hand. */
export default function FlyMenu({ onEnterMode, onOpenSheet, onClose }) {
  const t = useTranslator();
  const actions = useMenuActions({ onEnterMode, onOpenSheet });

  return (
    <BottomSheet title={t('fly.menu.title')} hasScrim={false} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ labelKey, icon, iconSet, disabled, onPress }) => (
          <SpringPressable
            key={labelKey}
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
              {t(labelKey)}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </BottomSheet>
  );
}
