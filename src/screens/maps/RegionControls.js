import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import { hasRegionEnded, isRegionActive } from '../../services/maps/createRegionCatalog';

/** The buttons of a region. onOpenDialog receives 'menu' or 'cancel'; see RegionDialogs. */
export default function RegionControls({ region, onOpenDialog }) {
  const t = useTranslator();
  const { tileStore } = useServices();
  const { id, name, origin, state } = region;

  function renderButton(icon, labelKey, onPress) {
    return (
      <IconButton
        icon={icon}
        tone="mutedForeground"
        label={t(labelKey, { name })}
        onPress={onPress}
      />
    );
  }

  const resumeDownload = () => tileStore.resumeDownload(id);
  return (
    <View className="flex-row">
      {isRegionActive(region) &&
        renderButton('pause', 'maps.pause', () => tileStore.pauseDownload(id))}
      {state === 'paused' && renderButton('play', 'maps.resume', resumeDownload)}
      {state === 'failed' &&
        origin === 'download' &&
        renderButton('refresh', 'maps.retry', resumeDownload)}
      {hasRegionEnded(region)
        ? renderButton('ellipsis-horizontal', 'maps.regionActions', () => onOpenDialog('menu'))
        : renderButton('close', 'maps.cancel', () => onOpenDialog('cancel'))}
    </View>
  );
}
