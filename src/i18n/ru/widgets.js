export default {
  portraitLayout: 'Вертикальный экран',
  landscapeLayout: 'Горизонтальный экран',
  instructions: 'Тяните прибор или его углы. Удерживайте пустое место, чтобы добавить новый.',
  addMeter: 'Добавить прибор',
  remove: 'Убрать: %{name}',
  reset: 'Сбросить',
  resetTitle: 'Сбросить раскладку?',
  resetMessage: 'Стандартные приборы вернутся на свои места.',
  saved: 'Раскладка сохранена',
  groups: {
    speed: 'Скорость и курс',
    altitude: 'Высота',
    soaring: 'Парение',
    navigation: 'Навигация',
    trip: 'В пути',
  },
};
