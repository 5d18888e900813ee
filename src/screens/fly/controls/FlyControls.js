import { View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../../components/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { useSetting, useTranslator } from '../../../hooks/useSettings';
import PageSwitch from '../pages/PageSwitch';
import RecordButton from '../recording/RecordButton';
import { getRectStyle } from '../rectStyle';
import CompassButton from './CompassButton';
import TouchLock from './TouchLock';

/** The buttons. In the air the bar has only the pages, the lock and the menu. */
export default function FlyControls({
  camera,
  layout,
  flyPage,
  pageBar,
  isInFlight,
  isLocked,
  onLock,
  onUnlock,
  onOpenMenu,
}) {
  const t = useTranslator();
  const isFollowing = useStore(camera.store, (state) => state.isFollowing);
  const { gap, isLandscape } = layout.frame;
  const { buttonBar, extraButton } = layout.controlRects;
  const compassButton = <CompassButton camera={camera} controlRects={layout.controlRects} />;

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

  const menuButton = (
    <IconButton variant="map" icon="menu" label={t('fly.menu.title')} onPress={onOpenMenu} />
  );
  const followButton = (
    <IconButton
      variant={isFollowing ? 'mapActive' : 'map'}
      icon={isFollowing ? 'navigate' : 'navigate-outline'}
      tone={isInFlight ? 'accent' : undefined}
      role="switch"
      aria-checked={isFollowing}
      label={t('fly.follow')}
      onPress={camera.toggleFollowing}
    />
  );
  return (
    <>
      <MapButtons camera={camera} layout={layout} />
      {!(isInFlight && isFollowing) && (
        <View style={getRectStyle(extraButton)}>{isInFlight ? followButton : menuButton}</View>
      )}
      <View
        pointerEvents="box-none"
        className="flex-row"
        style={[getRectStyle(buttonBar), { gap }]}
      >
        {isInFlight ? (
          <PageSwitch
            {...flyPage}
            pages={pageBar.pages}
            hiddenCount={pageBar.hiddenCount}
            onShowAll={onOpenMenu}
          />
        ) : (
          <>
            <DisplayButtons isLandscape={isLandscape} />
            <RecordButton width={buttonBar.width - 4 * (BUTTON_SIZE + gap)} />
          </>
        )}
        {(!isInFlight || pageBar.hasLockButton) && (
          <IconButton
            variant="map"
            icon="lock-open-outline"
            label={t('fly.menu.lockTouch')}
            onPress={onLock}
          />
        )}
        {isInFlight ? menuButton : followButton}
      </View>
      {compassButton}
    </>
  );
}

function MapButtons({ camera, layout: { controlRects, hasFoldedSideView } }) {
  const t = useTranslator();
  const { widgetLayouts } = useServices();
  const { zoomButtons, sideViewButton } = controlRects;
  return (
    <>
      {zoomButtons && (
        <View
          pointerEvents="box-none"
          className="justify-between"
          style={getRectStyle(zoomButtons)}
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
        </View>
      )}
      {hasFoldedSideView && (
        <View style={getRectStyle(sideViewButton)}>
          <IconButton
            variant="map"
            iconSet="material"
            icon="image-filter-hdr"
            label={t('fly.showSideView')}
            onPress={() => widgetLayouts.setSideViewFolded(false)}
          />
        </View>
      )}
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
