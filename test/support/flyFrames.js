import { range } from 'd3-array';
import { calculateFlyFrame } from '../../src/domain/layout/flyFrame';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TAB_BAR_HEIGHTS = { portrait: 57, landscape: 45 };

const HOME_BUTTON = { portrait: { top: 20 }, landscape: {} };
const NOTCH = { portrait: { top: 59, bottom: 34 }, landscape: { left: 59, right: 59, bottom: 21 } };
const THREE_BUTTONS = { portrait: { top: 24, bottom: 48 }, landscape: { top: 24, right: 48 } };
const TABLET = { portrait: { top: 24, bottom: 20 }, landscape: { top: 24, bottom: 20 } };

function listDevices(widths, aspectRatios, insets) {
  return widths.flatMap((width) =>
    aspectRatios.map((ratio) => ({ width, height: Math.round(width * ratio), insets })),
  );
}

const DEVICES = [
  ...listDevices(range(320, 420, 5), [1.775], HOME_BUTTON),
  ...listDevices(range(360, 450, 5), [2.165], NOTCH),
  ...listDevices(range(360, 490, 8), [1.778, 2, 2.22, 2.45], THREE_BUTTONS),
  ...listDevices(range(600, 1100, 24), [1.1, 1.33, 1.6], TABLET),
];

/** Returns the Fly screen's frame on phones and tablets of many sizes, with and without the tab bar. */
export function listFlyFrames(orientation) {
  const isLandscape = orientation === 'landscape';
  return DEVICES.flatMap((device) => {
    const [width, height] = isLandscape
      ? [device.height, device.width]
      : [device.width, device.height];
    const insets = { ...NO_INSETS, ...device.insets[orientation] };
    const heightAboveTabs = height - insets.bottom - TAB_BAR_HEIGHTS[orientation];
    return [
      { size: { width, height }, insets },
      { size: { width, height: heightAboveTabs }, insets: { ...insets, bottom: 0 } },
    ].map((screen) => calculateFlyFrame({ ...screen, isLandscape }));
  });
}
