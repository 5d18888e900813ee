import { dividePageBar } from '../../../src/domain/layout/pageBar';
import { getTranslator, LANGUAGES } from '../../../src/i18n/translator';
import { calculatePageButtonWidth } from '../../../src/screens/fly/pages/PageSwitch';

describe.each(LANGUAGES)('the bar of a 320 pt screen, in language %s,', (language) => {
  function divideBar(pageIds) {
    const t = getTranslator(language);
    const pageWidths = pageIds.map((id) =>
      calculatePageButtonWidth(t(`widgets.pages.names.${id}`)),
    );
    return dividePageBar({ pageWidths, shownIndex: 0, barWidth: 304, gap: 6 });
  }

  test.each(['xc', 'race'])('has the lock beside glide, thermal and %s', (pageId) => {
    expect(divideBar(['glide', 'thermal', pageId]).hasLockButton).toBe(true);
  });

  test.each(['xc', 'race'])('shows saved, glide, thermal and %s', (pageId) => {
    expect(divideBar(['saved', 'glide', 'thermal', pageId]).visibleIndexes).toHaveLength(4);
  });
});
