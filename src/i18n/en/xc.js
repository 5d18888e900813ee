export default {
  score: {
    title: 'XC score',
    type: '%{type} · ×%{multiplier}',
    estimate: 'estimate',
    legs: 'Legs %{shares}%',
    sunset: 'sunset in %{duration}',
    afterSunset: 'after sunset',
    waiting: 'Counts from your launch',
  },
  shortTypes: {
    free: 'Free',
    flat: 'Flat',
    fai: 'FAI',
    closedFlat: 'Closed flat',
    closedFai: 'Closed FAI',
  },
  points: 'pts',
  move: {
    title: 'Next move',
    name: 'Best next move',
    close: 'Close for ×%{multiplier}',
    sector: 'FAI sector',
    gain: 'Gain',
    flyOn: 'Fly on',
    closed: 'Triangle closed',
    waiting: 'Shown in flight',
  },
};
