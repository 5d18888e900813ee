import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ru as selectRussianPlural } from 'make-plural/cardinals';
import en from './en';
import ru from './ru';

export const LANGUAGES = ['en', 'ru'];

const i18n = new I18n({ en, ru });
i18n.pluralization.register('ru', createPluralizer({ pluralizer: selectRussianPlural }));

const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((locale) => [locale, (key, values) => i18n.t(key, { ...values, locale })]),
);

/** Returns `t(key, values)` for a language. `values.count` selects the plural form. */
export function getTranslator(language) {
  return TRANSLATORS[language];
}
