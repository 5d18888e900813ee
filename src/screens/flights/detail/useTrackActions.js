import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';

/** Returns Play, Convert to route and Export. `label` is for a button, `title` for a menu row. */
export function useTrackActions({ flight, onOpenPlayer, onExport }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { messages, routeConversion } = useServices();
  const conversion = useMutation({ mutationFn: () => routeConversion.convertFlight(flight) });
  const hasTrack = flight.pointCount >= MIN_ROUTE_POINT_COUNT;

  function showRoute({ routeId, pointCount }) {
    messages.showMessage('flights.detail.routeCreated', { count: pointCount });
    navigation.navigate('RouteEditor', { routeId });
  }

  return [
    {
      icon: 'play',
      label: t('flights.detail.play'),
      title: t('flights.detail.play'),
      isAvailable: hasTrack,
      onPress: () => onOpenPlayer(),
    },
    {
      icon: 'trail-sign-outline',
      label: t('flights.detail.toRoute'),
      title: t('flights.detail.convertToRoute'),
      isAvailable: hasTrack && !conversion.isPending,
      onPress: () => conversion.mutate(undefined, { onSuccess: showRoute }),
    },
    {
      icon: 'share-outline',
      label: t('common.export'),
      title: t('common.export'),
      isAvailable: hasTrack,
      onPress: onExport,
    },
  ];
}
