export default {
  climb: '%{gain} · ср. %{average}',
  dayTop: 'Макс. дня',
  dayTopName: 'Высший набор за день',
  title: 'Потоки',
  today: 'Сегодня',
  name: 'Поток %{climb}',
  row: '%{climb} · %{gain}',
  rowDetails: '%{time} · до %{altitude}',
  rowPosition: '%{distance} · %{bearing}',
  goToLabel: 'Лететь к потоку %{time}',
  empty: 'Каждый сегодняшний поток появится здесь и на карте, когда вы из него выйдете.',
  map: 'Моя карта потоков',
  mapHint:
    'Где начинались наборы в ваших полётах. Чем крупнее пятно, тем лучше место работало в это время дня',
};
