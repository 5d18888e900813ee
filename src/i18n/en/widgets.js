export default {
  portraitLayout: 'Portrait layout',
  landscapeLayout: 'Landscape layout',
  instructions: 'Drag a meter, or tap it to resize. Hold an empty spot to add one.',
  addMeter: 'Add a meter',
  remove: 'Remove %{name}',
  reset: 'Reset',
  resetTitle: 'Reset this layout?',
  resetMessage: 'The standard meters return to their places.',
  saved: 'Layout saved',
  groups: {
    speed: 'Speed and direction',
    altitude: 'Altitude',
    soaring: 'Soaring',
    navigation: 'Navigation',
    trip: 'Trip',
  },
};
