import { buildXctskCode } from '../../src/formats/xctsk/buildXctsk';
import { SHORT_RACE } from '../sampleData/sampleTasks';

const GATE_DELAY_MINUTES = 7;

export default {
  controls: [
    {
      // The race lies on the simulator's first leg.
      label: 'Show the camera a sample race',
      runAction({ platform: { camera, clock } }) {
        const gateTimeS = (Math.floor(clock.getTime() / 60_000 + GATE_DELAY_MINUTES) * 60) % 86_400;
        const task = { ...SHORT_RACE.task, gateTimesS: [gateTimeS], deadlineS: null };
        camera.emitCode(buildXctskCode({ ...SHORT_RACE, task }));
      },
    },
  ],
};
