export default {
  title: 'Настройки',
  more: {
    preflight: 'Проверка перед стартом',
    preflightHint: 'Карта, воздушные зоны, GPS и высотомер',
    dataSection: 'На карте',
    airspaceHint: 'Файлы OpenAir, классы и предупреждения',
    bookmarksHint: 'Старты, посадки и другие места',
    appSection: 'Приложение',
    settingsHint: 'Единицы, экран полёта, высотомер и язык',
    aboutHint: 'Версия, риски и источники данных',
  },
  about: { title: 'О приложении' },
};
