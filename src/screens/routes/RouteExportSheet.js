import ExportSheet from '../../components/files/ExportSheet';
import { useServices } from '../../context/ServicesContext';
import { buildRouteGpx } from '../../formats/gpx/buildGpx';
import { buildRouteKml } from '../../formats/kml/buildKml';
import { buildXctsk } from '../../formats/xctsk/buildXctsk';
import { useTranslator } from '../../hooks/useSettings';

const BUILDERS = { gpx: buildRouteGpx, kml: buildRouteKml };
const TASK_BUILDERS = { xctsk: buildXctsk, ...BUILDERS };

/** loadRoute returns `{ name, points, task }`, or a promise of it. */
export default function RouteExportSheet({ name, isTask, loadRoute, onClose }) {
  const t = useTranslator();
  const { fileSystem } = useServices().platform;
  const formats = Object.entries(isTask ? TASK_BUILDERS : BUILDERS).map(
    ([extension, buildText]) => ({
      extension,
      title: extension.toUpperCase(),
      subtitle: t(`routes.export.${extension}`),
      writeFile: async (fileUri) => fileSystem.writeText(fileUri, buildText(await loadRoute())),
    }),
  );
  return (
    <ExportSheet
      title={t('routes.export.title')}
      fileName={name}
      formats={formats}
      onClose={onClose}
    />
  );
}
