import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useRouteGuidance } from '../../../hooks/useRoutes';
import { useRouteActivation } from '../useRouteActivation';

// Any other screen below the editor can hold unsaved work, so Save returns to it.
const CLOSABLE_SCREEN_NAMES = ['Tabs', 'FlightDetail'];

function leaveEditor(navigation) {
  const lowerScreens = navigation.getState().routes.slice(0, -1);
  if (lowerScreens.every(({ name }) => CLOSABLE_SCREEN_NAMES.includes(name))) {
    navigation.popTo('Tabs', { screen: 'Routes' });
  } else {
    navigation.goBack();
  }
}

/** Stores `route`, the current state of the draft. initialRoute has no id if it is new. */
export function useRouteSaving(initialRoute, route) {
  const navigation = useNavigation();
  const { messages, routeLibrary } = useServices();
  const { activateRoute, clearRoute } = useRouteActivation();
  const [savedRoute, setSavedRoute] = useState(initialRoute);
  const isActive = useRouteGuidance(
    ({ activeRoute }) => activeRoute !== null && activeRoute.id === savedRoute.id,
  );
  const hasChanges = ['name', 'points', 'task'].some((field) => route[field] !== savedRoute[field]);

  async function saveRoute() {
    const id = await routeLibrary.saveRoute(route, savedRoute);
    setSavedRoute({ ...route, id });
    return id;
  }

  const saveMutation = useMutation({
    mutationFn: saveRoute,
    onSuccess: () => messages.showMessage('routes.saved'),
  });
  const activation = useMutation({
    mutationFn: async () => (isActive ? clearRoute() : activateRoute(await saveRoute())),
  });

  // Leaving waits for a render without changes, or the unsaved-changes guard would ask.
  const shouldLeave = saveMutation.isSuccess && !hasChanges;
  useEffect(() => {
    if (shouldLeave) {
      leaveEditor(navigation);
    }
  }, [navigation, shouldLeave]);

  return { hasChanges, isActive, saveMutation, activation };
}
