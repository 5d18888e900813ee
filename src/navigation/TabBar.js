import { Pressable, Text, View } from 'react-native';
import Icon from '../components/Icon';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTranslator } from '../hooks/useSettings';
import { TEXT_TONE_CLASSES } from '../styles/tones';

/** A tab hides the bar with `navigation.setOptions({ isTabBarHidden: true })`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const t = useTranslator();
  const itemClasses = useIsLandscape() ? 'h-11 flex-row gap-2' : 'h-14 flex-col gap-0.5';
  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-divider bg-panel"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'mutedForeground';
        const { icon } = descriptors[route.key].options;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            className={`max-w-[150px] flex-1 items-center justify-center active:opacity-60 ${itemClasses}`}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text
              allowFontScaling={false}
              className={`font-semibold text-[11px] ${TEXT_TONE_CLASSES[tone]}`}
            >
              {t(`app.tabs.${route.name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
