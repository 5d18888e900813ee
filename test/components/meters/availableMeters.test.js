import { NON_GLIDING_METERS } from '../../../src/components/meters/useAvailableMeters';
import { buildStandardWidgets } from '../../../src/domain/layout/standardWidgets';
import { listFlyFrames } from '../../support/flyFrames';

const GLIDE_METER_TYPES = ['sideView', 'bestLanding', 'leaveAltitude'];

test.each(['glide', 'thermal', 'xc', 'race'])(
  "a balloon's %s page has no glide meter",
  (pageKind) => {
    const types = ['portrait', 'landscape']
      .flatMap((orientation) => listFlyFrames(orientation))
      .flatMap((frame) => buildStandardWidgets(pageKind, frame, NON_GLIDING_METERS))
      .map(({ type }) => type);

    expect(types.filter((type) => GLIDE_METER_TYPES.includes(type))).toEqual([]);
  },
);
