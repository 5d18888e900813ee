import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { estimateTextWidth } from '../../../components/meters/textWidth';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { useTranslator } from '../../../hooks/useSettings';
import { clampNumber } from '../../../utils/clampNumber';
import { getPageName } from './getPageName';

const FONT_SIZE = 15;
const PADDING = 6;

// A longer name is shortened where the switch is full.
const MAX_RESERVED_WIDTH = 84;

const BUTTON_CLASSES = 'h-[52px] shrink grow items-center justify-center active:opacity-60';

export function calculatePageButtonWidth(name) {
  const width = Math.round(estimateTextWidth(name) * FONT_SIZE) + 2 * PADDING;
  return clampNumber(width, BUTTON_SIZE, MAX_RESERVED_WIDTH);
}

/**
 * One button for each of `pages`, and one that calls onShowAll for hiddenCount other pages. On a sheet
 * the buttons wrap.
 */
export default function PageSwitch({
  pages,
  page: shownPage,
  choosePage,
  hiddenCount = 0,
  onShowAll,
  isOnSheet = false,
}) {
  const t = useTranslator();
  return (
    <View
      role="radiogroup"
      aria-label={t('widgets.pages.title')}
      className={`flex-row overflow-hidden rounded-[26px] ${isOnSheet ? 'flex-wrap bg-card' : 'flex-1 bg-panel'}`}
    >
      {pages.map((page) => {
        const isShown = page.id === shownPage.id;
        const name = getPageName(page, t);
        return (
          <AppPressable
            key={page.id}
            role="radio"
            aria-checked={isShown}
            className={BUTTON_CLASSES}
            style={{ minWidth: calculatePageButtonWidth(name), paddingHorizontal: PADDING }}
            onPress={() => choosePage(page.id)}
          >
            {isShown && <View className="absolute inset-x-0.5 inset-y-1 rounded-full bg-control" />}
            <ButtonText tone={isShown ? 'accent' : 'mutedForeground'}>{name}</ButtonText>
          </AppPressable>
        );
      })}
      {hiddenCount > 0 && (
        <AppPressable
          role="button"
          aria-label={t('widgets.pages.showAll')}
          className={`min-w-[52px] ${BUTTON_CLASSES}`}
          onPress={onShowAll}
        >
          <ButtonText tone="foreground">{`+${hiddenCount}`}</ButtonText>
        </AppPressable>
      )}
    </View>
  );
}

function ButtonText(textProps) {
  return <AppText variant="rowTitle" numberOfLines={1} allowFontScaling={false} {...textProps} />;
}
