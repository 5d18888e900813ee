import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { METERS } from '../../../components/meters/meterTable';
import BottomSheet from '../../../components/overlays/BottomSheet';
import { listReplaceableWidgets } from '../../../domain/layout/widgetPlacement';
import { useTranslator } from '../../../hooks/useSettings';

/** Offers those of `widgets` that a meter of `type` can replace, on a page without room for it. */
export default function ReplaceMeterSheet({ type, widgets, onSelect, onClose }) {
  const t = useTranslator();
  const getName = (meterType) => t(METERS[meterType].nameKey ?? METERS[meterType].labelKey);
  const replaceableWidgets = listReplaceableWidgets(METERS[type].minSize, widgets);
  const messageKey = replaceableWidgets.length > 0 ? 'replace' : 'makeRoom';
  return (
    <BottomSheet title={t('widgets.full.title')} onClose={onClose}>
      <AppText tone="mutedForeground" className="px-1">
        {t(`widgets.full.${messageKey}`, { name: getName(type) })}
      </AppText>
      {replaceableWidgets.length > 0 && (
        <Card>
          {replaceableWidgets.map((widget) => (
            <ListRow
              key={widget.id}
              title={getName(widget.type)}
              trailing={<Icon name="swap-horizontal" size={20} tone="accent" />}
              onPress={() => onSelect(widget.id)}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}
