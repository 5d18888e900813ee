import ActionSheet from '../../../components/overlays/ActionSheet';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

/** The actions on the whole draft. onChange receives the name of the next overlay, or null. */
export default function RouteMenu({ draft, onChange, onShowRoute }) {
  const t = useTranslator();
  const { settings } = useServices();
  const showsThermalMap = useSetting('thermalMap');
  const { route, isComplete } = draft;
  const hasPoints = route.points.length > 0;
  const createLink = (icon, titleKey, overlayName) => ({
    icon,
    title: t(titleKey),
    onPress: () => onChange(overlayName),
  });
  const taskActions = [
    createLink('stopwatch-outline', 'tasks.rules.title', 'rules'),
    createLink('keypad-outline', 'routes.editor.addByCoordinates', 'addPoint'),
    { icon: 'analytics-outline', title: t('tasks.editor.makeRoute'), onPress: draft.toggleTask },
  ];
  const plainRouteActions = [
    isComplete && {
      icon: 'swap-horizontal-outline',
      title: t('routes.editor.reverse'),
      onPress: draft.reverseRoute,
    },
    isComplete && createLink('qr-code-outline', 'tasks.code.title', 'code'),
    {
      icon: 'stopwatch-outline',
      title: t('tasks.editor.makeTask'),
      subtitle: t('tasks.editor.makeTaskHint'),
      onPress: draft.toggleTask,
    },
  ];
  const actions = [
    createLink('create-outline', 'common.rename', 'rename'),
    hasPoints && { icon: 'scan-outline', title: t('routes.editor.showAll'), onPress: onShowRoute },
    hasPoints && createLink('radio-button-on-outline', 'tasks.editor.allRadii', 'allRadii'),
    {
      icon: 'flame-outline',
      title: t(showsThermalMap ? 'xc.plan.hideThermalMap' : 'xc.plan.showThermalMap'),
      onPress: () => settings.updateSettings({ thermalMap: !showsThermalMap }),
    },
    ...(route.task ? taskActions : plainRouteActions),
  ];
  return (
    <ActionSheet
      title={route.name}
      actions={actions.filter(Boolean)}
      onClose={() => onChange(null)}
    />
  );
}
