import FlightDetailScreen from './FlightDetailScreen';
import PlayerScreen from './PlayerScreen';
import StatisticsScreen from './StatisticsScreen';

export const FLIGHT_SCREENS = [
  { name: 'FlightDetail', component: FlightDetailScreen, hasMap: true },
  { name: 'Player', component: PlayerScreen, hasMap: true },
  { name: 'Statistics', component: StatisticsScreen },
];
