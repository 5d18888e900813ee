import AppPressable from '../../../components/AppPressable';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { getRectStyle } from '../rectStyle';
import IsolatedMeter from './IsolatedMeter';

export default function WidgetLayer({ widgets, onLongPress, onOpenSheet }) {
  const services = useServices();
  const formatter = useFormatter();
  const t = useTranslator();

  function getPressHandler(type) {
    if (type === 'sideView') {
      return () => services.widgetLayouts.setSideViewFolded(true);
    }
    const { sheetName, handlePress } = METERS[type];
    if (handlePress) {
      return () => handlePress({ services, onOpenSheet, formatter, t });
    }
    return sheetName && (() => onOpenSheet({ name: sheetName }));
  }

  // A screen reader reads the meter itself, and reaches its actions through the menu.
  return widgets.map(({ id, type, rect }) => (
    <AppPressable
      key={id}
      accessible={false}
      style={getRectStyle(rect)}
      onPress={getPressHandler(type)}
      onLongPress={onLongPress}
    >
      <IsolatedMeter type={type} width={rect.width} height={rect.height} />
    </AppPressable>
  ));
}
