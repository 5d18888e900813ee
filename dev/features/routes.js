import { SAMPLE_ROUTES } from '../sampleData/sampleRoutes';

export default {
  async loadSampleData({ routeGuidance, routeRepository }) {
    const { activeRoute, ...otherRoutes } = SAMPLE_ROUTES;
    for (const route of Object.values(otherRoutes)) {
      await routeRepository.createRoute(route);
    }
    await routeGuidance.activateRoute(await routeRepository.createRoute(activeRoute));
  },
};
