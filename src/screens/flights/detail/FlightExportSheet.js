import ExportSheet from '../../../components/files/ExportSheet';
import { useServices } from '../../../context/ServicesContext';
import { buildFlightGpx } from '../../../formats/gpx/buildGpx';
import { buildFlightIgc } from '../../../formats/igc/buildIgc';
import { buildFlightKml } from '../../../formats/kml/buildKml';
import { useTranslator } from '../../../hooks/useSettings';

const BUILDERS = { gpx: buildFlightGpx, kml: buildFlightKml, igc: buildFlightIgc };

export default function FlightExportSheet({ flight, onClose }) {
  const t = useTranslator();
  const { flightRepository, platform } = useServices();
  const formats = Object.entries(BUILDERS).map(([extension, buildText]) => ({
    extension,
    title: extension.toUpperCase(),
    subtitle: t(`flights.export.${extension}`),
    async writeFile(fileUri, reportProgress) {
      // A recording has more points by now than the screen has loaded.
      const points = await flightRepository.listTrackPoints(flight.id);
      await platform.fileSystem.writeText(fileUri, await buildText(flight, points, reportProgress));
    },
  }));
  return (
    <ExportSheet
      title={t('flights.export.title')}
      fileName={flight.name}
      formats={formats}
      onClose={onClose}
    />
  );
}
