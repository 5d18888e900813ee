import BottomSheet from '../../../components/overlays/BottomSheet';
import NameDialog from '../../../components/overlays/NameDialog';
import TaskCodeOverlay from '../../../components/tasks/TaskCodeOverlay';
import { isSamePosition } from '../../../domain/geo/isSamePosition';
import { updatePoint } from '../../../domain/route/pointEdits';
import { useTranslator } from '../../../hooks/useSettings';
import RouteExportSheet from '../RouteExportSheet';
import BookmarkPicker from './BookmarkPicker';
import PointDialog from './PointDialog';
import PointMenu from './PointMenu';
import RadiusControl from './RadiusControl';
import RouteMenu from './RouteMenu';
import TaskRulesDialog from './TaskRulesDialog';

/** The editor's open sheet or dialog. onChange receives the name of the next one, or null. */
export default function EditorOverlay({ name, draft, onChange, onShowRoute, onShowPoints }) {
  const t = useTranslator();
  const { route, selectedIndex } = draft;
  const closeOverlay = () => onChange(null);

  function addPoint(values) {
    draft.addPoint(values);
    onShowPoints([...route.points, values]);
  }

  function editPoint(values) {
    draft.movePoint(selectedIndex, values);
    if (!isSamePosition(values, route.points[selectedIndex])) {
      onShowPoints(updatePoint(route.points, selectedIndex, values));
    }
  }

  function setAllRadii(radiusM) {
    closeOverlay();
    draft.setAllRadii(radiusM);
  }

  switch (name) {
    case 'routeMenu':
      return <RouteMenu draft={draft} onChange={onChange} onShowRoute={onShowRoute} />;
    case 'bookmarks':
      return <BookmarkPicker draft={draft} onAddPoint={addPoint} onClose={closeOverlay} />;
    case 'code':
      return <TaskCodeOverlay route={route} onClose={closeOverlay} />;
    case 'rules':
      return (
        <TaskRulesDialog
          route={route}
          isComplete={draft.isComplete}
          onSave={draft.updateTask}
          onClose={closeOverlay}
        />
      );
    case 'allRadii':
      return (
        <BottomSheet title={t('tasks.editor.allRadii')} onClose={closeOverlay}>
          <RadiusControl radiusM={null} onChange={setAllRadii} />
        </BottomSheet>
      );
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
      return (
        <RouteExportSheet
          name={route.name}
          isTask={Boolean(route.task)}
          loadRoute={() => route}
          onClose={closeOverlay}
        />
      );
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
