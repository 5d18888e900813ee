import { strToU8, zlibSync } from 'fflate';
import { measureTask } from '../../src/domain/task/course';
import { evaluateTrackInSteps } from '../../src/domain/task/taskResult';
import { parseCupInSteps } from '../../src/formats/cup/parseCup';
import { parseCupTasks } from '../../src/formats/cup/parseCupTasks';
import { parseWpt } from '../../src/formats/wpt/parseWpt';
import { buildXctsk, buildXctskCode } from '../../src/formats/xctsk/buildXctsk';
import { parseXctsk } from '../../src/formats/xctsk/parseXctsk';
import { runSteps } from '../../src/utils/runSteps';
import * as samples from '../../dev/sampleData/sampleTasks';

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

/** The standalone VM has no btoa. */
function encodeBase64(bytes) {
  const bits = Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
  return bits.replace(/.{1,6}/g, (group) => BASE64_ALPHABET[parseInt(group.padEnd(6, '0'), 2)]);
}

export function runCheck() {
  const { SAMPLE_TASK, CUP_WITH_TASK, GEO_WPT, UTM_WPT, OZI_WPT, COMPE_WPT } = samples;
  const compressedCode = `XCTSKZ:${encodeBase64(zlibSync(strToU8(buildXctsk(SAMPLE_TASK))))}`;
  const route = parseXctsk(compressedCode);
  const fixes = route.points.map((point, index) => ({ ...point, t: 40_000_000 + index * 600_000 }));
  return {
    route,
    code: buildXctskCode(route),
    distanceM: Math.round(measureTask(route).distanceM),
    crossingTimes: runSteps(evaluateTrackInSteps(route, fixes)).crossingTimes,
    waypoints: [GEO_WPT, UTM_WPT, OZI_WPT, COMPE_WPT].map(parseWpt),
    cupTasks: parseCupTasks(runSteps(parseCupInSteps(CUP_WITH_TASK))),
  };
}
