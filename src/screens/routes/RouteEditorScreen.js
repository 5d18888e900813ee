import MapScreenLoader from '../../components/map/MapScreenLoader';
import { DEFAULT_TASK } from '../../domain/task/taskModel';
import { useRouteList, useStoredRoute } from '../../hooks/useRoutes';
import { useTranslator } from '../../hooks/useSettings';
import { findUniqueName } from '../../utils/findUniqueName';
import RouteEditor from './editor/RouteEditor';

export default function RouteEditorScreen({ route: { params } }) {
  const t = useTranslator();
  const titles = { title: t('routes.editor.title'), missingTitle: t('routes.editor.missingTitle') };
  return params?.routeId ? (
    <StoredRouteEditor routeId={params.routeId} {...titles} />
  ) : (
    <NewRouteEditor isTask={Boolean(params?.isTask)} {...titles} />
  );
}

function NewRouteEditor({ isTask, ...titles }) {
  const t = useTranslator();

  function renderEditor(routes) {
    const isNameTaken = (candidate) => routes.some((route) => route.name === candidate);
    const name = findUniqueName(t(isTask ? 'tasks.newTask' : 'routes.list.newRoute'), isNameTaken);
    return <RouteEditor initialRoute={{ name, points: [], task: isTask ? DEFAULT_TASK : null }} />;
  }

  return (
    <MapScreenLoader query={useRouteList()} {...titles}>
      {renderEditor}
    </MapScreenLoader>
  );
}

function StoredRouteEditor({ routeId, ...titles }) {
  return (
    <MapScreenLoader query={useStoredRoute(routeId)} {...titles}>
      {(route) => <RouteEditor initialRoute={route} />}
    </MapScreenLoader>
  );
}
