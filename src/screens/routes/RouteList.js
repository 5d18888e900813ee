import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList } from 'react-native';
import ActionSheet from '../../components/overlays/ActionSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import RouteCard from './RouteCard';
import RouteExportSheet from './RouteExportSheet';
import { useRouteActivation } from './useRouteActivation';

export default function RouteList({ routes }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { messages, routeLibrary, routeRepository } = useServices();
  const { activateRoute, clearRoute } = useRouteActivation();
  // `{ name, route }`: the open sheet or dialog, and the route that it acts on.
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const activation = useMutation({
    mutationFn: (route) => (route.isActive ? clearRoute() : activateRoute(route.id)),
  });

  function openRoute(route) {
    navigation.navigate('RouteEditor', { routeId: route.id });
  }

  async function deleteRoute(route) {
    await routeLibrary.deleteRoute(route.id);
    messages.showMessage('routes.deleted');
  }

  function listActions(route) {
    return [
      { icon: 'map-outline', title: t('routes.list.open'), onPress: () => openRoute(route) },
      {
        icon: route.isActive ? 'close-circle-outline' : 'navigate-outline',
        title: t(route.isActive ? 'routes.clearActive' : 'routes.setActive'),
        onPress: () => activation.mutate(route),
      },
      {
        icon: 'share-outline',
        title: t('common.export'),
        onPress: () => setOverlay({ name: 'export', route }),
      },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: t('common.delete'),
        onPress: () => setOverlay({ name: 'delete', route }),
      },
    ];
  }

  return (
    <>
      <FlatList
        data={routes}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item: route }) => (
          <RouteCard
            route={route}
            onOpen={() => openRoute(route)}
            onOpenMenu={() => setOverlay({ name: 'menu', route })}
          />
        )}
      />
      {overlay?.name === 'menu' && (
        <ActionSheet
          title={overlay.route.name}
          actions={listActions(overlay.route)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'export' && (
        <RouteExportSheet
          name={overlay.route.name}
          isTask={overlay.route.task !== null}
          loadRoute={() => routeRepository.getRoute(overlay.route.id)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'delete' && (
        <ConfirmDialog
          title={t('routes.list.deleteTitle')}
          message={t('routes.list.deleteMessage', { name: overlay.route.name })}
          onConfirm={() => deleteRoute(overlay.route)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
