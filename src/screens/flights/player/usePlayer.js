import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { createFlyCamera } from '../../../services/display/createFlyCamera';
import { createPlayer } from '../../../services/logbook/createPlayer';

// A whole flight is an overview; a chosen moment, such as a thermal, is shown slower and closer.
const OVERVIEW = { speedFactor: 16, zoomStepCount: 0 };
const CLOSE_UP = { speedFactor: 4, zoomStepCount: 2 };

// At 16×, an autorotating map would spin through a circle in less than two seconds.
const CAMERA_SETTINGS = { autorotate: false, thermalZoom: false };

// 30 frames a second, whatever the display's refresh rate.
const MIN_FRAME_MILLIS = 30;

// No frames run in the background, and that time is not played.
const MAX_FRAME_MILLIS = 500;

/** Returns the `player` of `points`, and the `camera` that follows it. With `legs`, it scores them. */
export function usePlayer(points, initialTime, legs) {
  const { messages, platform, terrain } = useServices();
  const [{ player, camera }] = useState(() => {
    const { clock } = platform;
    const { speedFactor, zoomStepCount } = initialTime === undefined ? OVERVIEW : CLOSE_UP;
    const newPlayer = createPlayer({ points, initialTime, speedFactor, clock, terrain });
    const newCamera = createFlyCamera({
      clock,
      settingsStore: createStore(() => CAMERA_SETTINGS),
      readingsStore: newPlayer.frameStore,
      animationMillis: 0,
    });
    newCamera.changeZoom(zoomStepCount);
    return { player: newPlayer, camera: newCamera };
  });

  useEffect(() => {
    player.openPlayer().catch(messages.showError);
    return player.closePlayer;
  }, [messages, player]);

  useEffect(() => {
    if (legs !== undefined) {
      player.scoreLegs(legs).catch(messages.showError);
    }
  }, [messages, player, legs]);

  usePlayback(player);

  return { player, camera };
}

/** Advances a playing `player` on animation frames, with the screen kept on. */
function usePlayback(player) {
  const { display } = useServices().platform;
  const isFocused = useIsFocused();
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const isRunning = isPlaying && isFocused;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let previousTime = null;
    let frameId = requestAnimationFrame(function handleFrame(frameTime) {
      frameId = requestAnimationFrame(handleFrame);
      previousTime ??= frameTime;
      if (frameTime - previousTime >= MIN_FRAME_MILLIS) {
        player.advanceTime(Math.min(frameTime - previousTime, MAX_FRAME_MILLIS));
        previousTime = frameTime;
      }
    });
    display.setKeepAwake('player', true);
    return () => {
      cancelAnimationFrame(frameId);
      display.setKeepAwake('player', false);
    };
  }, [display, isRunning, player]);
}
