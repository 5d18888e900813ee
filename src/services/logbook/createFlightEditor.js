import { parseStoredJson } from '../../utils/parseStoredJson';

/** Returns a typed name without surplus white space, or null for an empty one. */
function normalizeName(text) {
  return text.replace(/\s+/g, ' ').trim() || null;
}

/** The pilot's changes to a logged flight. Those that alter its results resolve when these are stored. */
export function createFlightEditor({ flightRepository, flightAnalyzer }) {
  const { changeAndAnalyzeFlight } = flightAnalyzer;

  async function appendLegEdit(flightId, legEdit) {
    const { legEditsJson } = await flightRepository.getFlight(flightId);
    await flightRepository.changeLegEdits(flightId, [
      ...parseStoredJson(legEditsJson, [], Array.isArray),
      legEdit,
    ]);
  }

  return {
    renameFlight: flightRepository.renameFlight,
    deleteFlight: flightRepository.deleteFlight,
    changeSite: (flightId, text) => flightRepository.changeSite(flightId, normalizeName(text)),
    changeWing: (flightId, text) => flightRepository.changeWing(flightId, normalizeName(text)),
    changeNote: (flightId, text) => flightRepository.changeNote(flightId, text.trim()),

    changeTransport: (flightId, transport) =>
      changeAndAnalyzeFlight(flightId, () => flightRepository.changeTransport(flightId, transport)),

    /** `trim` is `{ trimStartTime, trimEndTime }`, with null for an end that is not trimmed. */
    trimFlight: (flightId, trim) =>
      changeAndAnalyzeFlight(flightId, () => flightRepository.changeTrim(flightId, trim)),

    changeLegKind: (flightId, { startTime, endTime }, kind) =>
      changeAndAnalyzeFlight(flightId, () => appendLegEdit(flightId, { kind, startTime, endTime })),

    resetLegKinds: (flightId) =>
      changeAndAnalyzeFlight(flightId, () => flightRepository.changeLegEdits(flightId, [])),
  };
}
