import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import MapPanelLayout from '../../../components/map/MapPanelLayout';
import { ReadingsContext } from '../../../context/ReadingsContext';
import { useFlightAnalysis } from '../../../hooks/useFlightAnalysis';
import { useTranslator } from '../../../hooks/useSettings';
import { PlayerClock, PlayerControls } from './PlayerControls';
import PlayerMap from './PlayerMap';
import PlayerScore from './PlayerScore';
import PlayerTimeline from './PlayerTimeline';
import { usePlayer } from './usePlayer';

function PlayerToolbar({ name, camera }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const isFollowing = useStore(camera.store, (state) => state.isFollowing);
  return (
    <>
      <IconButton
        icon="close"
        variant="map"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <View pointerEvents="none" className="flex-1 items-start">
        <View className="max-w-full rounded-full bg-panel px-3 py-1.5">
          <AppText role="heading" variant="chip" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </View>
      {!isFollowing && (
        <IconButton
          icon="navigate"
          variant="map"
          label={t('flights.player.follow')}
          onPress={camera.toggleFollowing}
        />
      )}
    </>
  );
}

export default function Player({ flight, points, startTime }) {
  const { data: analysis } = useFlightAnalysis(flight.id);
  const { player, camera } = usePlayer(points, startTime, analysis?.legs);
  return (
    <ReadingsContext value={player.readingsStore}>
      <MapPanelLayout
        isScrollable={false}
        renderMap={(insets) => (
          <PlayerMap
            frameStore={player.frameStore}
            camera={camera}
            points={points}
            transport={flight.transport}
            insets={insets}
          />
        )}
        toolbar={<PlayerToolbar name={flight.name} camera={camera} />}
        header={
          <>
            <PlayerClock player={player} />
            {analysis?.xcType && <PlayerScore />}
          </>
        }
        footer={<PlayerControls player={player} />}
      >
        <PlayerTimeline player={player} points={points} />
      </MapPanelLayout>
    </ReadingsContext>
  );
}
