import { useServices } from '../../context/ServicesContext';

/** Set active and Clear active, each with its snackbar. */
export function useRouteActivation() {
  const { messages, routeGuidance } = useServices();
  return {
    async activateRoute(routeId) {
      await routeGuidance.activateRoute(routeId);
      messages.showMessage('routes.activated');
    },
    async clearRoute() {
      await routeGuidance.clearRoute();
      messages.showMessage('routes.deactivated');
    },
  };
}
