import { selectStoredValues } from '../nativeModules/sqlite';

const selectId = (table) => selectStoredValues(`SELECT id FROM ${table}`)[0][0];

function describeTab(name, expectedText) {
  return { name, routeName: 'Tabs', expectedText, getParams: () => ({ screen: name }) };
}

function describeScreen(name, expectedText, getParams = () => ({})) {
  return { name, routeName: name, expectedText, getParams };
}

/** Every screen after the risk notice, with a text that it shows for the data of release 1.0.0. */
export const SCREENS = [
  describeTab('Fly', 'Stop'),
  describeTab('Routes', 'Home triangle'),
  describeTab('Flights', 'Seegrube'),
  describeTab('Maps', 'Karwendel'),
  describeTab('More', 'Settings'),
  describeScreen('RouteEditor', 'Home triangle', () => ({ routeId: selectId('routes') })),
  describeScreen('TaskScan', 'Paste text'),
  describeScreen('FlightDetail', 'Seegrube', getFlightParams),
  describeScreen('Statistics', 'Totals and bests'),
  describeScreen('Player', '64×', getFlightParams),
  describeScreen('RegionSelection', /Download/),
  describeScreen('RegionDetail', 'Karwendel', () => ({ regionId: selectId('offlineRegions') })),
  describeScreen('CustomSource', 'Name'),
  describeScreen('Settings', 'Sailplane'),
  describeScreen('Gliders', /Club class/),
  describeScreen('GliderEditor', 'Club class', () => ({ gliderId: null })),
  describeScreen('Qnh', /1028\.6/),
  describeScreen('ExternalAltimeter', /XC.Tracer/),
  describeScreen('Backup', 'Back up everything'),
  describeScreen('Rescue', 'Restore a backup'),
  describeScreen('About', 'You fly at your own risk'),
  describeScreen('Airspace', /Alpina/),
  describeScreen('TodayAirspace', 'Today’s airspace'),
  describeScreen('AirspaceMap', /Alpina/, () => ({ fileName: 'Alpina (invented).txt' })),
  describeScreen('BookmarkSets', 'Inn valley'),
  describeScreen('BookmarkSet', /Höttinger Au/, () => ({ setId: selectId('bookmarkSets') })),
  describeScreen('BookmarkDetail', /Power line/, () => ({ bookmarkId: selectId('bookmarks') })),
  describeScreen('BookmarkEditor', 'Description', () => ({ bookmarkId: selectId('bookmarks') })),
  describeScreen('Preflight', /GPS/),
];

function getFlightParams() {
  const [[flightId]] = selectStoredValues("SELECT id FROM flights WHERE state = 'finished'");
  return { flightId };
}
