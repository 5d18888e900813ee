import { test as appTest } from './fixtures';
import { createRouteActions } from './routeActions';

export { expect } from './fixtures';

export const test = appTest.extend({
  routes: ({ app, page, t }, provideFixture) =>
    provideFixture(createRouteActions({ app, page, t })),
});
