import { applyAltitudeSource } from '../../domain/logbook/flightTrack';
import { buildFlightGpx } from '../../formats/gpx/buildGpx';
import { buildFlightIgc, buildIgcBaseName } from '../../formats/igc/buildIgc';
import { signIgcInSteps } from '../../formats/igc/igcSignature';
import { buildFlightKml } from '../../formats/kml/buildKml';
import { splitFileName } from '../../utils/fileNames';
import { runStepsInSlices } from '../../utils/runSteps';

const XML_BUILDERS = { gpx: buildFlightGpx, kml: buildFlightKml };

/** Builds the files of a flight. Each has every stored point, whatever the pilot has trimmed. */
export function createFlightExport({
  platform,
  settings,
  trackSealer,
  flightRepository,
  flightTaskRepository,
}) {
  const { clock, fileSystem, igcSigning } = platform;

  async function checkSeal(flight, loadPoints) {
    if (igcSigning.getCredentials() === null) {
      return 'noKey';
    }
    if (flight.state === 'recording') {
      return 'recording';
    }
    if (flight.hasMockLocation) {
      return 'mockLocation';
    }
    if (flight.seal === null) {
      return 'notSealed';
    }
    const steps = trackSealer.verifySealInSteps(flight, await loadPoints());
    return (await runStepsInSlices(steps, clock)) ? 'signed' : 'changed';
  }

  async function createHeader(flight, status) {
    return {
      ...flight,
      pilotName: settings.store.getState().pilotName,
      task: await flightTaskRepository.getFlightTask(flight.id),
      numberOfDay: await flightRepository.getNumberOfDay(flight),
      // A contest would report an unsigned file under the registered code as a forgery.
      ...(status === 'signed' && {
        manufacturerCode: igcSigning.getCredentials().manufacturerCode,
      }),
    };
  }

  /**
   * Resolves with `{ status, baseName }` of the IGC file. status is 'original' for an imported file,
   * 'signed', or the reason for no signature: 'noKey', 'recording', 'mockLocation', 'notSealed', 'changed'.
   */
  async function describeIgcFile(flightId) {
    const originalFile = await flightRepository.getOriginalFile(flightId);
    if (originalFile !== null) {
      return { status: 'original', baseName: splitFileName(originalFile.fileName).baseName };
    }
    const flight = await flightRepository.getFlight(flightId);
    const status = await checkSeal(flight, () => flightRepository.listTrackPoints(flightId));
    return { status, baseName: buildIgcBaseName(await createHeader(flight, status)) };
  }

  /** Resolves with the fields of `describeIgcFile` and the file's `bytes`. reportProgress is optional. */
  async function buildIgcFile(flightId, reportProgress) {
    const originalFile = await flightRepository.getOriginalFile(flightId);
    if (originalFile !== null) {
      const { baseName } = splitFileName(originalFile.fileName);
      return { status: 'original', baseName, bytes: originalFile.bytes };
    }
    const flight = await flightRepository.getFlight(flightId);
    // The points that are checked are the very ones that are signed.
    const points = await flightRepository.listTrackPoints(flightId);
    const status = await checkSeal(flight, () => points);
    const header = await createHeader(flight, status);
    let text = await buildFlightIgc(header, points, reportProgress);
    if (status === 'signed') {
      const { privateKeyHex } = igcSigning.getCredentials();
      text = await runStepsInSlices(signIgcInSteps(text, privateKeyHex), clock);
    }
    return { status, baseName: buildIgcBaseName(header), bytes: new TextEncoder().encode(text) };
  }

  return {
    describeIgcFile,
    buildIgcFile,

    /** `extension` is 'gpx', 'kml' or 'igc'. */
    async writeFile({ flightId, extension, fileUri, reportProgress }) {
      if (extension === 'igc') {
        const { bytes } = await buildIgcFile(flightId, reportProgress);
        return fileSystem.writeBytes(fileUri, bytes);
      }
      const flight = await flightRepository.getFlight(flightId);
      const points = applyAltitudeSource(await flightRepository.listTrackPoints(flightId));
      const text = await XML_BUILDERS[extension](flight, points, reportProgress);
      return fileSystem.writeText(fileUri, text);
    },
  };
}
