import { dividePageBar } from '../../../domain/layout/pageBar';
import { useTranslator } from '../../../hooks/useSettings';
import { getPageName } from './getPageName';
import { calculatePageButtonWidth } from './PageSwitch';

/** Returns `{ pages, hiddenCount, hasLockButton }`: what the bar has room for in the air. */
export function usePageBar({ pages, page }, { frame, controlRects }) {
  const t = useTranslator();
  const { visibleIndexes, hasLockButton } = dividePageBar({
    pageWidths: pages.map((other) => calculatePageButtonWidth(getPageName(other, t))),
    shownIndex: pages.indexOf(page),
    barWidth: controlRects.buttonBar.width,
    gap: frame.gap,
  });
  return {
    pages: visibleIndexes.map((index) => pages[index]),
    hiddenCount: pages.length - visibleIndexes.length,
    hasLockButton,
  };
}
