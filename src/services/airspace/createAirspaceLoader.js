import { convertFromRow } from '../../database/airspaceRepository';
import { prepareAirspace } from '../../domain/airspace/prepareAirspace';
import { mapInSlices } from './mapInSlices';

/**
 * Reads stored airspaces in their prepared form, without blocking the instruments. A row that
 * cannot be prepared is skipped and passed to onDamagedRow, so that the others still warn.
 */
export function createAirspaceLoader({ clock, repository, onDamagedRow }) {
  /** Resolves in the order of `ids`. An object in loadedAirspaces is reused instead of being read. */
  return async function loadAirspaces(ids, loadedAirspaces = []) {
    const airspacesById = new Map(loadedAirspaces.map((airspace) => [airspace.id, airspace]));
    const rows = await repository.listRows(ids.filter((id) => !airspacesById.has(id)));
    await mapInSlices(clock, rows, (row) => {
      try {
        airspacesById.set(row.id, prepareAirspace(convertFromRow(row)));
      } catch {
        onDamagedRow(row);
      }
    });
    return ids.map((id) => airspacesById.get(id)).filter(Boolean);
  };
}
