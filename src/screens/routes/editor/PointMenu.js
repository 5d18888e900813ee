import ActionSheet from '../../../components/overlays/ActionSheet';
import { getPointName } from '../../../components/routes/getPointName';
import SectionLabel from '../../../components/SectionLabel';
import { isSamePosition } from '../../../domain/geo/isSamePosition';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PointSettings from './PointSettings';

/** The actions on the draft's selected point. Deleting does not ask, because Undo restores it. */
export default function PointMenu({ draft, onEdit, onClose }) {
  const t = useTranslator();
  const { formatCoordinates } = useFormatter();
  const { points } = draft.route;
  const index = draft.selectedIndex;
  const point = points[index];
  const actions = [
    {
      icon: 'create-outline',
      title: t('routes.point.edit'),
      subtitle: formatCoordinates(point),
      onPress: onEdit,
    },
    index < points.length - 1 && {
      icon: 'git-commit-outline',
      title: t('routes.point.insertAfter'),
      onPress: () => draft.splitLeg(index),
    },
    !isSamePosition(point, points.at(-1)) && {
      icon: 'return-down-back-outline',
      title: t('routes.point.returnHere'),
      subtitle: t('routes.point.returnHereHint'),
      onPress: () => draft.repeatPoint(index),
    },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('routes.point.delete'),
      onPress: () => draft.deletePoint(index),
    },
  ];
  return (
    <ActionSheet
      title={getPointName(point, index + 1, t)}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    >
      <SectionLabel>{t('tasks.editor.radius')}</SectionLabel>
      <PointSettings draft={draft} />
    </ActionSheet>
  );
}
