import RouteEditorScreen from './RouteEditorScreen';

export const ROUTE_SCREENS = [{ name: 'RouteEditor', component: RouteEditorScreen, hasMap: true }];
