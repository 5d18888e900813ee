import AppText from '../../components/AppText';
import FileProgressBar from '../../components/files/FileProgressBar';
import { useDownloadProgress } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { COLORS, TABULAR_FIGURES } from '../../styles/tokens';
import { describeRegionState, isTerrainMissing } from './regionText';

const BAR_COLORS = {
  queued: COLORS.accent,
  downloading: COLORS.accent,
  paused: COLORS.warning,
  failed: COLORS.danger,
};

/** What a finished region holds, or how far its download is. */
export default function RegionStatus({ region }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const progress = useDownloadProgress(region.id);
  return (
    <>
      <AppText
        variant="secondary"
        tone={region.state === 'failed' ? 'danger' : 'mutedForeground'}
        style={progress && TABULAR_FIGURES}
      >
        {describeRegionState(region, progress, t, formatter)}
      </AppText>
      {isTerrainMissing(region) && (
        <AppText variant="secondary" tone="warning">
          {t('maps.terrainMissing')}
        </AppText>
      )}
      {region.state !== 'done' && (
        <FileProgressBar
          label={region.name}
          fraction={(progress ?? region).savedTileCount / region.tileCount}
          color={BAR_COLORS[region.state]}
        />
      )}
    </>
  );
}
