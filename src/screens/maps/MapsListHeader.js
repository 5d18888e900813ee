import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Banner from '../../components/Banner';
import { getDefaultCamera } from '../../components/map/mapCamera';
import { useServices } from '../../context/ServicesContext';
import { useIsConnected } from '../../hooks/useRegions';
import { useTranslator } from '../../hooks/useSettings';
import SourceCard from './SourceCard';

/** The Fly screen's source, the offer to switch it, and the offline notice. */
export default function MapsListHeader() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { live, mapSources } = useServices();
  const { sources, selectedSource, offeredRegion } = useStore(mapSources.store);
  const isConnected = useIsConnected();

  function getPosition() {
    const [lon, lat] = getDefaultCamera(live.store.getState().flightState.lastFix).centerCoordinate;
    return { lat, lon };
  }

  return (
    <View className="gap-2.5">
      <SourceCard
        title={t('maps.flySource')}
        subtitle={selectedSource.name}
        sources={sources}
        selectedSourceId={selectedSource.id}
        getPosition={getPosition}
        onSelect={mapSources.selectSource}
        onAdd={() => navigation.navigate('CustomSource', { isForSelection: false })}
      />
      {offeredRegion && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={t('maps.offer.title', { source: offeredRegion.sourceName })}
          message={t('maps.offer.message', { current: selectedSource.name })}
          actions={[
            { label: t('maps.offer.dismiss'), onPress: mapSources.dismissOffer },
            {
              label: t('maps.offer.accept'),
              onPress: () => mapSources.selectSource(offeredRegion.sourceId),
            },
          ]}
        />
      )}
      {!isConnected && (
        <Banner
          tone="info"
          icon="cloud-offline-outline"
          title={t('maps.offlineTitle')}
          message={t('maps.offlineMessage')}
        />
      )}
    </View>
  );
}
