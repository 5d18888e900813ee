import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../../components/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { BUTTON_SIZE, calculateColumnHeight } from '../../../domain/layout/flyFrame';
import { insetRect } from '../../../domain/layout/rects';
import { useSetting, useTranslator } from '../../../hooks/useSettings';
import RecordButton from '../recording/RecordButton';
import { getRectStyle } from '../rectStyle';
import CompassButton from './CompassButton';
import TouchLock from './TouchLock';

/** The buttons. If the column is too short for the menu, that replaces the touch lock, which it offers. */
export default function FlyControls({ camera, layout, isLocked, onLock, onUnlock, onOpenMenu }) {
  const t = useTranslator();
  const isFollowing = useStore(camera.store, (state) => state.isFollowing);
  const { gap, isLandscape } = layout.frame;
  const { buttonBar, buttonColumn } = layout.controlRects;
  const isMenuInColumn = buttonColumn.height >= calculateColumnHeight(4, gap);
  const compassButton = <CompassButton camera={camera} controlRects={layout.controlRects} />;
  const menuButton = (
    <IconButton variant="map" icon="menu" label={t('fly.menu.title')} onPress={onOpenMenu} />
  );

  if (isLocked) {
    return (
      <>
        <View pointerEvents="none" className="absolute inset-0">
          {compassButton}
        </View>
        <TouchLock rect={buttonBar} gap={gap} onUnlock={onUnlock} />
      </>
    );
  }
  return (
    <>
      <View
        pointerEvents="box-none"
        className="justify-end"
        style={[getRectStyle(insetRect(buttonColumn, { top: BUTTON_SIZE })), { gap }]}
      >
        <IconButton
          variant="map"
          icon="add"
          label={t('fly.zoomIn')}
          isRepeatable
          onPress={() => camera.changeZoom(1)}
        />
        <IconButton
          variant="map"
          icon="remove"
          label={t('fly.zoomOut')}
          isRepeatable
          onPress={() => camera.changeZoom(-1)}
        />
        {isMenuInColumn && menuButton}
      </View>
      <View
        pointerEvents="box-none"
        className="flex-row"
        style={[getRectStyle(buttonBar), { gap }]}
      >
        <DisplayButtons isLandscape={isLandscape} />
        <RecordButton width={buttonBar.width - 4 * (BUTTON_SIZE + gap)} />
        {isMenuInColumn ? (
          <IconButton
            variant="map"
            icon="lock-open-outline"
            label={t('fly.menu.lockTouch')}
            onPress={onLock}
          />
        ) : (
          menuButton
        )}
        <IconButton
          variant={isFollowing ? 'mapActive' : 'map'}
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          role="switch"
          aria-checked={isFollowing}
          label={t('fly.follow')}
          onPress={camera.toggleFollowing}
        />
      </View>
      {compassButton}
    </>
  );
}

function DisplayButtons({ isLandscape }) {
  const t = useTranslator();
  const { updateSettings } = useServices().settings;
  const fullscreen = useSetting('fullscreen');
  const orientationLock = useSetting('orientationLock');
  return (
    <>
      <IconButton
        variant="map"
        icon={fullscreen ? 'contract' : 'expand'}
        role="switch"
        aria-checked={fullscreen}
        label={t('fly.fullscreen')}
        onPress={() => updateSettings({ fullscreen: !fullscreen })}
      />
      <IconButton
        variant={orientationLock ? 'mapActive' : 'map'}
        icon={isLandscape ? 'phone-landscape-outline' : 'phone-portrait-outline'}
        role="switch"
        aria-checked={orientationLock}
        label={t('fly.orientationLock')}
        onPress={() => updateSettings({ orientationLock: !orientationLock })}
      />
    </>
  );
}
