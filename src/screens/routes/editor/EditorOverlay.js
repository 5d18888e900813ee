import ActionSheet from '../../../components/overlays/ActionSheet';
import NameDialog from '../../../components/overlays/NameDialog';
import { MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import { isSamePosition } from '../../../domain/geo/isSamePosition';
import { updatePoint } from '../../../domain/route/pointEdits';
import { useTranslator } from '../../../hooks/useSettings';
import RouteExportSheet from '../RouteExportSheet';
import PointDialog from './PointDialog';
import PointMenu from './PointMenu';

/** The editor's open sheet or dialog. onChange receives the name of the next one, or null. */
export default function EditorOverlay({ name, draft, onChange, onShowPoints }) {
  const t = useTranslator();
  const { route, selectedIndex } = draft;
  const closeOverlay = () => onChange(null);

  function addPoint(values) {
    draft.addPoint(values);
    onShowPoints([...route.points, values]);
  }

  function editPoint(values) {
    draft.updatePoint(selectedIndex, values);
    if (!isSamePosition(values, route.points[selectedIndex])) {
      onShowPoints(updatePoint(route.points, selectedIndex, values));
    }
  }

  function listRouteActions() {
    const actions = [
      { icon: 'create-outline', title: t('common.rename'), onPress: () => onChange('rename') },
      route.points.length >= MIN_ROUTE_POINT_COUNT && {
        icon: 'swap-horizontal-outline',
        title: t('routes.editor.reverse'),
        onPress: draft.reverseRoute,
      },
      route.points.length > 0 && {
        icon: 'scan-outline',
        title: t('routes.editor.showAll'),
        onPress: () => onShowPoints(route.points),
      },
    ];
    return actions.filter(Boolean);
  }

  switch (name) {
    case 'routeMenu':
      return <ActionSheet title={route.name} actions={listRouteActions()} onClose={closeOverlay} />;
    case 'rename':
      return (
        <NameDialog
          title={t('routes.editor.rename')}
          initialName={route.name}
          onSave={draft.renameRoute}
          onClose={closeOverlay}
        />
      );
    case 'export':
      return <RouteExportSheet name={route.name} loadRoute={() => route} onClose={closeOverlay} />;
    case 'addPoint':
      return (
        <PointDialog
          title={t('routes.editor.addByCoordinates')}
          onSave={addPoint}
          onClose={closeOverlay}
        />
      );
    case 'pointMenu':
      return (
        <PointMenu draft={draft} onEdit={() => onChange('editPoint')} onClose={closeOverlay} />
      );
    case 'editPoint':
      return (
        <PointDialog
          title={t('routes.pointName', { number: selectedIndex + 1 })}
          point={route.points[selectedIndex]}
          onSave={editPoint}
          onClose={closeOverlay}
        />
      );
    default:
      return null;
  }
}
