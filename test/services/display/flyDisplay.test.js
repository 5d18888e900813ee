import { createTestServices, restartApp } from '../../support/createTestServices';

async function openFlyScreen(settings) {
  const services = await createTestServices({ settings });
  services.flyDisplay.setFocused(true);
  await services.backgroundTasks.waitUntilIdle();
  return services;
}

describe('display', () => {
  test('keeps the screen on while Fly is visible', async () => {
    const { platform } = await openFlyScreen();

    expect(platform.display.isKeptAwake()).toBe(true);
  });

  test('releases keep-awake when the setting is off', async () => {
    const { platform } = await openFlyScreen({ keepScreenOn: false });

    expect(platform.display.isKeptAwake()).toBe(false);
  });

  test('releases keep-awake on another screen', async () => {
    const { platform, flyDisplay } = await openFlyScreen();

    flyDisplay.setFocused(false);

    expect(platform.display.isKeptAwake()).toBe(false);
  });

  test('hides the navigation bar in fullscreen', async () => {
    const { platform } = await openFlyScreen({ fullscreen: true });

    expect(platform.display.isNavigationBarHidden()).toBe(true);
  });

  test('shows the navigation bar on another screen', async () => {
    const { platform, flyDisplay } = await openFlyScreen({ fullscreen: true });

    flyDisplay.setFocused(false);

    expect(platform.display.isNavigationBarHidden()).toBe(false);
  });

  test('locks the orientation again after a restart', async () => {
    const { backgroundTasks, platform } = await restartApp(
      await openFlyScreen({ orientationLock: true }),
    );
    await backgroundTasks.waitUntilIdle();

    expect(platform.display.isOrientationLocked()).toBe(true);
  });

  test('switches the orientation lock off when the system refuses it', async () => {
    const { backgroundTasks, platform, settings } = await openFlyScreen();
    jest.spyOn(platform.display, 'setOrientationLock').mockRejectedValue(new Error('Unsupported'));

    await settings.updateSettings({ orientationLock: true });
    await backgroundTasks.waitUntilIdle();

    expect(settings.store.getState().orientationLock).toBe(false);
  });
});

describe('compass', () => {
  const HEADING = { magneticDeg: 100, trueDeg: 104 };

  test('publishes only the last of a burst of headings', async () => {
    const { platform, compass } = await openFlyScreen({ compass: 'magnetic' });
    const publishedHeadings = [];
    compass.store.subscribe(({ deviceHeading }) => publishedHeadings.push(deviceHeading));

    platform.heading.emitHeading({ magneticDeg: 90, trueDeg: 94 });
    platform.heading.emitHeading(HEADING);
    platform.clock.advanceTime(1000);

    expect(publishedHeadings).toEqual([HEADING]);
  });

  test('leaves the sensors off in GPS mode', async () => {
    const { platform } = await openFlyScreen({ compass: 'gps' });

    expect(platform.heading.isWatching()).toBe(false);
  });

  test('stops the sensors and forgets the heading in the background', async () => {
    const { backgroundTasks, platform, compass } = await openFlyScreen({ compass: 'true' });
    platform.heading.emitHeading(HEADING);
    platform.clock.advanceTime(200);

    await platform.appState.setActive(false);
    await backgroundTasks.waitUntilIdle();

    expect(platform.heading.isWatching()).toBe(false);
    expect(compass.store.getState().deviceHeading).toBeNull();
  });
});
