export default {
  vario: 'Варио',
  altitude: 'Высота',
  speed: 'Скорость',
  distance: 'Пройдено',
  duration: 'В пути',
  sources: { baro: 'Баро', gps: 'GPS' },
};
