import ExportSheet from '../../components/files/ExportSheet';
import { useServices } from '../../context/ServicesContext';
import { buildRouteGpx } from '../../formats/gpx/buildGpx';
import { buildRouteKml } from '../../formats/kml/buildKml';
import { useTranslator } from '../../hooks/useSettings';

const BUILDERS = { gpx: buildRouteGpx, kml: buildRouteKml };

/** loadRoute returns `{ name, points }`, or a promise of it. */
export default function RouteExportSheet({ name, loadRoute, onClose }) {
  const t = useTranslator();
  const { fileSystem } = useServices().platform;
  const formats = Object.entries(BUILDERS).map(([extension, buildText]) => ({
    extension,
    title: extension.toUpperCase(),
    subtitle: t(`routes.export.${extension}`),
    writeFile: async (fileUri) => fileSystem.writeText(fileUri, buildText(await loadRoute())),
  }));
  return (
    <ExportSheet
      title={t('routes.export.title')}
      fileName={name}
      formats={formats}
      onClose={onClose}
    />
  );
}
