import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import TileLayer from '../../../src/components/map/TileLayer';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { createTestServices } from '../../support/createTestServices';
import { downloadTestRegion } from '../../support/regions';

let services;

/** Like a native source, it keeps the props with which it was created. */
function RasterSource(props) {
  const [initialProps] = useState(props);
  return <View testID="source" initialProps={initialProps} />;
}

async function selectCustomSource(urlTemplate) {
  const sourceId = await services.mapSources.addCustomSource({
    name: 'Club map',
    urlTemplate,
    attribution: '',
    tileSize: 256,
    minZoom: 0,
    maxZoom: 16,
  });
  await services.mapSources.selectSource(sourceId);
  return sourceId;
}

function renderTileLayer() {
  render(
    <ServicesContext value={services}>
      <TileLayer />
    </ServicesContext>,
  );
}

function listSourceProps() {
  return screen.getAllByTestId('source').map((source) => source.props.initialProps);
}

beforeEach(async () => {
  services = await createTestServices();
  services.platform.mapComponents = { RasterSource, RasterLayer: View };
});

test('omits tms for an XYZ source, because iOS would read false as true', () => {
  renderTileLayer();

  expect(listSourceProps().map(({ tms }) => tms)).toStrictEqual([undefined]);
});

test('sets tms for a TMS source', async () => {
  await selectCustomSource('https://tiles.example/{z}/{x}/{-y}.png');

  renderTileLayer();

  expect(listSourceProps()).toMatchObject([{ tms: true }]);
});

test('keeps drawing a region after its custom source is deleted', async () => {
  const sourceId = await selectCustomSource('https://tiles.example/{z}/{x}/{y}.png');
  await downloadTestRegion(services, { sourceId });
  renderTileLayer();

  await act(() => services.mapSources.deleteCustomSource(sourceId));

  expect(listSourceProps()).toMatchObject([
    { tileUrlTemplates: [expect.stringMatching(/^file:\/\/\/.+\/\{z\}\/\{x\}\/\{y\}\.png$/)] },
  ]);
});
