import RouteEditorScreen from './RouteEditorScreen';
import TaskScanScreen from './scan/TaskScanScreen';

export const ROUTE_SCREENS = [
  {
    name: 'RouteEditor',
    component: RouteEditorScreen,
    hasMap: true,
    // An imported route opens above an editor with unsaved changes instead of replacing its route.
    getId: ({ params }) => params?.routeId,
  },
  { name: 'TaskScan', component: TaskScanScreen },
];
