import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { useTranslator } from '../../../hooks/useSettings';
import { getPageName } from './getPageName';

const CONTENT_STYLE = { flexGrow: 1 };

// The part of the previous page's button that stays visible beside the shown one.
const SCROLL_MARGIN = 40;

/** One button for each of `pages`. It scrolls if they do not fit, and keeps the shown one in view. */
export default function PageSwitch({ pages, page: shownPage, choosePage, isOnSheet = false }) {
  const t = useTranslator();
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const shownOffset = offsets[shownPage.id] ?? 0;
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, shownOffset - SCROLL_MARGIN) });
  }, [shownOffset]);

  return (
    <View
      role="radiogroup"
      aria-label={t('widgets.pages.title')}
      className={`h-[52px] shrink grow overflow-hidden rounded-full ${isOnSheet ? 'bg-card' : 'basis-0 bg-panel'}`}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
      >
        {pages.map((page) => {
          const isShown = page.id === shownPage.id;
          return (
            <AppPressable
              key={page.id}
              role="radio"
              aria-checked={isShown}
              className="min-w-[52px] max-w-[220px] grow items-center justify-center px-2 active:opacity-60"
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((previous) => ({ ...previous, [page.id]: layout.x }))
              }
              onPress={() => choosePage(page.id)}
            >
              {isShown && <View className="absolute inset-1 rounded-full bg-control" />}
              <AppText
                variant="rowTitle"
                tone={isShown ? 'accent' : 'mutedForeground'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {getPageName(page, t)}
              </AppText>
            </AppPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
