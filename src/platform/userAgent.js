import { Platform } from 'react-native';
import appConfig from '../../app.json';

/** Tile hosts require a User-Agent that identifies the app. */
export const USER_AGENT = `${appConfig.expo.name}/${appConfig.expo.version} (${Platform.OS})`;
