import StatGrid from '../../components/StatGrid';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';

// A continent at a high zoom has billions of tiles, which would not fit into the column.
const MAX_SHOWN_TILE_COUNT = 999_999;

function formatEstimate(plan, t, { formatCount, formatFileSize }) {
  if (plan === null) {
    return { tileCount: UNKNOWN_VALUE, size: { value: UNKNOWN_VALUE } };
  }
  if (plan.tileCount > MAX_SHOWN_TILE_COUNT) {
    return { tileCount: t('maps.stats.overMillion'), size: { value: UNKNOWN_VALUE } };
  }
  const { value, unit } = formatFileSize(plan.bytes);
  return { tileCount: formatCount(plan.tileCount), size: { value: `≈\u202F${value}`, unit } };
}

/** `plan` and freeBytes are null while they are unknown. */
export default function EstimateStats({ plan, freeBytes }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { tileCount, size } = formatEstimate(plan, t, formatter);
  return (
    <StatGrid
      stats={[
        { label: t('maps.stats.tiles'), value: tileCount },
        { label: t('maps.stats.size'), ...size },
        { label: t('maps.stats.freeSpace'), ...formatter.formatFileSize(freeBytes) },
      ]}
    />
  );
}
