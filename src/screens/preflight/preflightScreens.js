import PreflightScreen from './PreflightScreen';

export const PREFLIGHT_SCREENS = [{ name: 'Preflight', component: PreflightScreen }];
