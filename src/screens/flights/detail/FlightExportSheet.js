import ExportSheet from '../../../components/files/ExportSheet';
import { useServices } from '../../../context/ServicesContext';
import { useIgcDescription } from '../../../hooks/useLogbook';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

function describeIgcFormat(status, pilotName, t) {
  const text = t(`logbook.igc.${status ?? 'checking'}`);
  return status === 'signed' && pilotName === '' ? `${text}. ${t('logbook.igc.noPilot')}` : text;
}

export default function FlightExportSheet({ flight, onClose }) {
  const t = useTranslator();
  const { flightExport } = useServices();
  const igcQuery = useIgcDescription(flight);
  const pilotName = useSetting('pilotName');
  const createFormat = (extension, subtitle) => ({
    extension,
    title: extension.toUpperCase(),
    subtitle,
    writeFile: (fileUri, reportProgress) =>
      flightExport.writeFile({ flightId: flight.id, extension, fileUri, reportProgress }),
  });
  const formats = [
    createFormat('gpx', t('flights.export.gpx')),
    createFormat('kml', t('flights.export.kml')),
    {
      ...createFormat('igc', describeIgcFormat(igcQuery.data?.status, pilotName, t)),
      loadFileName: async () => (igcQuery.data ?? (await igcQuery.refetch()).data)?.baseName,
    },
  ];
  return (
    <ExportSheet
      title={t('flights.export.title')}
      fileName={flight.name}
      formats={formats}
      onClose={onClose}
    />
  );
}
