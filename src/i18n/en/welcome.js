export default {
  tagline: 'Map, vario and flight log.\nNo signal needed.',
  riskTitle: 'You fly at your own risk',
  pilotTitle: 'You are the pilot',
  pilotMessage: 'The app is an aid, not a certified instrument. Keep looking outside.',
  dataTitle: 'Data can be wrong',
  dataMessage: 'Check maps and airspace against official sources before you fly.',
  batteryTitle: 'GPS drains the battery',
  batteryMessage: 'Carry a power bank on long flights.',
  accept: 'Accept',
};
