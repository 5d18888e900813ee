import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useRouteGuidance } from '../../../hooks/useRoutes';
import { useRouteActivation } from '../useRouteActivation';

/** Stores `route`, the current state of the draft. initialRoute has no id if it is new. */
export function useRouteSaving(initialRoute, route) {
  const navigation = useNavigation();
  const { messages, routeRepository } = useServices();
  const { activateRoute, clearRoute } = useRouteActivation();
  const [savedRoute, setSavedRoute] = useState(initialRoute);
  const isActive = useRouteGuidance(
    ({ activeRoute }) => activeRoute !== null && activeRoute.id === savedRoute.id,
  );
  const hasPointChanges = route.points !== savedRoute.points;
  const hasChanges = hasPointChanges || route.name !== savedRoute.name;

  async function saveRoute() {
    let { id } = savedRoute;
    if (id === undefined) {
      id = await routeRepository.createRoute(route);
    } else if (hasPointChanges) {
      await routeRepository.updateRoute(id, route);
    } else if (hasChanges) {
      await routeRepository.renameRoute(id, route.name);
    }
    setSavedRoute({ ...route, id });
    return id;
  }

  const saving = useMutation({
    mutationFn: saveRoute,
    onSuccess: () => messages.showMessage('routes.saved'),
  });
  const activation = useMutation({
    mutationFn: async () => (isActive ? clearRoute() : activateRoute(await saveRoute())),
  });

  // Leaving waits for a render without changes, or the unsaved-changes guard would ask.
  const shouldLeave = saving.isSuccess && !hasChanges;
  useEffect(() => {
    if (shouldLeave) {
      navigation.popTo('Tabs', { screen: 'Routes' });
    }
  }, [navigation, shouldLeave]);

  return { hasChanges, isActive, saving, activation };
}
