export default {
  tabs: { Fly: 'Полёт', Routes: 'Маршруты', Flights: 'Журнал', Maps: 'Карты', More: 'Ещё' },
  storageFull: 'Память заполнена. Освободите место и повторите.',
  operationFailed: 'Не получилось. Попробуйте ещё раз. (%{message})',
  settingsDamaged: 'Часть настроек была повреждена и сброшена. Проверьте их перед полётом.',
  loadFailedTitle: 'Не удалось загрузить',
  loadFailedMessage: 'Ваши данные не изменились.',
  screenFailedTitle: 'Сбой на этом экране',
  screenFailedMessage: 'Данные в сохранности, начатая запись трека продолжается.',
  partFailed: 'Часть экрана не удалось показать. На запись это не влияет.',
  startupFailedTitle: 'Не удалось запустить Ridgewing',
  startupFailedMessage:
    'Ваши полёты не затронуты. Освободите память или обновите приложение и повторите. Переустановка удалит все полёты.',
  recordingNotificationTitle: 'Ridgewing пишет трек',
  recordingNotificationBody: 'Идёт запись полёта. Нажмите, чтобы открыть.',
  mapUnavailableTitle: 'В этой сборке нет карты',
  mapUnavailableMessage: 'Она собрана без токена Mapbox. Приборы и запись трека работают.',
};
