import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import BaseMap from '../../components/map/BaseMap';
import MapPanelLayout from '../../components/map/MapPanelLayout';
import PositionLayer from '../../components/map/PositionLayer';
import OverlayPortal from '../../components/overlays/OverlayPortal';
import { wrapLongitude } from '../../domain/geo/angles';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import PinMarker from './PinMarker';

const INITIAL_ZOOM = 13;

/** A full-screen map above the form, which keeps its state meanwhile. initialPosition can be null. */
export default function PositionPicker({ initialPosition, onPick, onClose }) {
  const t = useTranslator();
  const { formatCoordinates } = useFormatter();
  const [position, setPosition] = useState(initialPosition);
  const initialCamera = initialPosition && {
    centerCoordinate: [initialPosition.lon, initialPosition.lat],
    zoomLevel: INITIAL_ZOOM,
  };
  useBackButton(onClose);

  function movePin({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    setPosition({ lat, lon: wrapLongitude(lon) });
  }

  function confirmPosition() {
    onPick(position);
    onClose();
  }

  return (
    <OverlayPortal onClose={onClose}>
      <StatusBar style="dark" />
      <View
        role="dialog"
        aria-modal
        aria-label={t('bookmarks.position.pickTitle')}
        className="flex-1 bg-canvas"
      >
        <MapPanelLayout
          renderMap={(insets) => (
            <BaseMap insets={insets} initialCamera={initialCamera} onPress={movePin}>
              <PositionLayer />
              {position && <PinMarker position={position} />}
            </BaseMap>
          )}
          toolbar={
            <IconButton variant="map" icon="close" label={t('common.close')} onPress={onClose} />
          }
          header={
            <View className="gap-1">
              <AppText role="heading" variant="headline">
                {t('bookmarks.position.pickTitle')}
              </AppText>
              <AppText tone="mutedForeground">
                {position ? formatCoordinates(position) : t('bookmarks.position.pickHint')}
              </AppText>
            </View>
          }
          footer={
            <Button
              label={t('bookmarks.position.confirm')}
              disabled={position === null}
              onPress={confirmPosition}
            />
          }
        />
      </View>
    </OverlayPortal>
  );
}
