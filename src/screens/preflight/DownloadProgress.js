import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import FileProgressBar from '../../components/files/FileProgressBar';
import { useServices } from '../../context/ServicesContext';
import { useRegions } from '../../hooks/useRegions';
import { TABULAR_FIGURES } from '../../styles/tokens';

/** The progress of the running download; an earlier one may precede the area's own. */
export default function DownloadProgress({ label }) {
  const progress = useStore(useServices().downloadQueue.store, (state) => state.progress);
  const region = useRegions().find(({ id }) => id === progress?.regionId);
  const fraction = region ? progress.savedTileCount / region.tileCount : 0;
  return (
    <View className="flex-row items-center gap-3 px-3.5 pb-3">
      <View className="flex-1">
        <FileProgressBar label={label} fraction={fraction} />
      </View>
      <AppText variant="tag" tone="accent" style={TABULAR_FIGURES}>
        {`${Math.floor(fraction * 100)}%`}
      </AppText>
    </View>
  );
}
