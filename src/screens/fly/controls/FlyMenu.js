import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SpringPressable from '../../../components/SpringPressable';
import { useTranslator } from '../../../hooks/useSettings';
import PageSwitch from '../pages/PageSwitch';
import AirborneMenuFooter from './AirborneMenuFooter';
import { useDisplayActions } from './useDisplayActions';
import { useMenuActions } from './useMenuActions';

const TILE_STYLE = { flexBasis: '40%', flexGrow: 1 };

/** The actions without a button of their own, as large tiles. */
export default function FlyMenu({
  flyPage,
  pageBar,
  isInFlight,
  recording,
  onClose,
  ...menuProps
}) {
  const t = useTranslator();
  const menuActions = useMenuActions(menuProps);
  const displayActions = useDisplayActions();
  const lockAction = {
    labelKey: 'fly.menu.lockTouch',
    icon: 'lock-open-outline',
    onPress: () => menuProps.onEnterMode('locked'),
  };
  const airborneActions = [
    ...(pageBar.hasLockButton ? [] : [lockAction]),
    ...menuActions,
    ...displayActions,
  ];
  const actions = isInFlight ? airborneActions : menuActions;
  const hasPageSwitch = isInFlight ? pageBar.hiddenCount > 0 : flyPage.pages.length > 1;

  function choosePage(pageId) {
    onClose();
    flyPage.choosePage(pageId);
  }

  return (
    <BottomSheet
      title={t('fly.menu.title')}
      hasScrim={false}
      footer={isInFlight && <AirborneMenuFooter recording={recording} onClose={onClose} />}
      onClose={onClose}
    >
      {hasPageSwitch && <PageSwitch {...flyPage} isOnSheet choosePage={choosePage} />}
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ onPress, ...action }) => (
          <MenuTile
            key={action.labelKey}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

/** With `isChecked` the tile is a switch. */
function MenuTile({ labelKey, icon, iconSet, isChecked, ...pressableProps }) {
  const t = useTranslator();
  return (
    <SpringPressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-label={t(labelKey)}
      style={TILE_STYLE}
      className={`min-h-[56px] grow flex-row items-center gap-2 rounded-card border bg-card py-1.5 pl-2.5 pr-1 ${isChecked ? 'border-accent' : 'border-divider'}`}
      {...pressableProps}
    >
      <IconTile name={icon} iconSet={iconSet} />
      <AppText
        variant="chip"
        tone={isChecked ? 'accent' : undefined}
        className="flex-1"
        maxFontSizeMultiplier={1}
      >
        {t(labelKey)}
      </AppText>
    </SpringPressable>
  );
}
