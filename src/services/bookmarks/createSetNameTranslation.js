import { LOGBOOK_SET, QUICK_SET } from '../../config/appBookmarkSets';
import { getTranslator, LANGUAGES } from '../../i18n/translator';

/** Keeps the names of the app's own sets in the user's language, until the user renames them. */
export function createSetNameTranslation({ messages, settings, bookmarkRepository }) {
  async function translateNames() {
    for (const { id, nameKey } of [QUICK_SET, LOGBOOK_SET]) {
      const set = await bookmarkRepository.getSet(id);
      const name = settings.getTranslator()(nameKey);
      const isDefault = LANGUAGES.some(
        (language) => getTranslator(language)(nameKey) === set?.name,
      );
      if (isDefault && set.name !== name) {
        await bookmarkRepository.renameSet(id, name);
      }
    }
  }

  return {
    startService() {
      settings.store.subscribe(({ language }, previous) => {
        if (language !== previous.language) {
          translateNames().catch(messages.showError);
        }
      });
      return translateNames();
    },
  };
}
