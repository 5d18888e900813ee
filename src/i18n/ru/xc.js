export default {
  score: {
    title: 'Очки XC',
    type: '%{type} · ×%{multiplier}',
    estimate: 'оценка',
    legs: 'Плечи %{shares}%',
    sunset: 'закат через %{duration}',
    afterSunset: 'после заката',
    waiting: 'Счёт идёт со старта',
  },
  shortTypes: {
    free: 'Дальность',
    flat: 'Плоский',
    fai: 'FAI',
    closedFlat: 'Замкнутый плоский',
    closedFai: 'Замкнутый FAI',
  },
  points: 'оч.',
  move: {
    title: 'Лучший ход',
    name: 'Лучший следующий ход',
    close: 'Замкнуть ×%{multiplier}',
    sector: 'Сектор FAI',
    gain: 'Прирост',
    flyOn: 'Летите дальше',
    closed: 'Треугольник замкнут',
    waiting: 'Появится в полёте',
  },
};
