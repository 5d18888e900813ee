/** The writes of the route screens. */
export function createRouteLibrary({ routeRepository }) {
  return {
    /** Stores `route` over savedRoute, which has no id if it is new, and resolves with the id. */
    async saveRoute(route, savedRoute) {
      const { id, name, points, task } = savedRoute;
      if (id === undefined) {
        return routeRepository.createRoute(route);
      }
      if (route.points !== points || route.task !== task) {
        await routeRepository.updateRoute(id, route);
      } else if (route.name !== name) {
        await routeRepository.renameRoute(id, route.name);
      }
      return id;
    },
    deleteRoute: routeRepository.deleteRoute,
  };
}
