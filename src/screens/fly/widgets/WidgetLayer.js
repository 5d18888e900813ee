import AppPressable from '../../../components/AppPressable';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { getRectStyle } from '../rectStyle';
import IsolatedMeter from './IsolatedMeter';

export default function WidgetLayer({ widgets, onLongPress, onOpenSheet }) {
  const { widgetLayouts } = useServices();

  function getPressHandler(type) {
    if (type === 'sideView') {
      return () => widgetLayouts.setSideViewFolded(true);
    }
    const { sheetName } = METERS[type];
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
