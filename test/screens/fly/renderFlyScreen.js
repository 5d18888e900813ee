import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import App from '../../../App';
import { createTestPlatform, launchHeadless } from '../../support/createTestServices';

const FRAME = { x: 0, y: 0, width: 390, height: 753 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CONTAINER_NAMES = ['MapView', 'RasterSource', 'ShapeSource', 'MarkerView', 'Images'];
const LAYER_NAMES = ['RasterLayer', 'LineLayer', 'FillLayer', 'CircleLayer', 'SymbolLayer'];

/** Map components that are mock functions, so that each render is recorded with its props. */
function createMockMap() {
  const setCamera = jest.fn();
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ setCamera }));
    return null;
  }
  const entries = [...CONTAINER_NAMES, ...LAYER_NAMES].map((name) => [
    name,
    jest.fn(({ children = null }) => children),
  ]);
  return { setCamera, mapComponents: { ...Object.fromEntries(entries), Camera: jest.fn(Camera) } };
}

/** Jest has no layout pass, and the screen and its map each mount once they have a size. */
async function layOutViews() {
  const views = screen
    .getByTestId('fly-screen')
    .findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  await act(async () =>
    views.forEach((view) => view.props.onLayout({ nativeEvent: { layout: FRAME } })),
  );
}

/** Renders the app on its Fly screen, and returns the services with mapComponents and setCamera. */
export async function renderFlyScreen(settings) {
  const { setCamera, mapComponents } = createMockMap();
  const services = launchHeadless(await createTestPlatform({ mapComponents }));
  await services.settings.updateSettings({ riskAccepted: true, ...settings });
  render(<App services={services} />);
  fireEvent(screen.root.findByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { frame: FRAME, insets: INSETS },
  });
  await screen.findByTestId('fly-screen');
  await layOutViews();
  await layOutViews();
  return { ...services, mapComponents, setCamera };
}
