import airspace from './airspace';
import altimeter from './altimeter';
import app from './app';
import backup from './backup';
import bookmarks from './bookmarks';
import common from './common';
import files from './files';
import flights from './flights';
import fly from './fly';
import glide from './glide';
import landingFields from './landingFields';
import live from './live';
import logbook from './logbook';
import maps from './maps';
import meters from './meters';
import preflight from './preflight';
import recording from './recording';
import routes from './routes';
import settings from './settings';
import sideView from './sideView';
import soaring from './soaring';
import tasks from './tasks';
import thermals from './thermals';
import units from './units';
import welcome from './welcome';
import widgets from './widgets';
import xc from './xc';

export default {
  airspace,
  altimeter,
  app,
  backup,
  bookmarks,
  common,
  files,
  flights,
  fly,
  glide,
  landingFields,
  live,
  logbook,
  maps,
  meters,
  preflight,
  recording,
  routes,
  settings,
  sideView,
  soaring,
  tasks,
  thermals,
  units,
  welcome,
  widgets,
  xc,
};
