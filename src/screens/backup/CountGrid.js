import StatGrid from '../../components/StatGrid';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

/** The `counts` of `kinds`, which are unknown while `counts` is undefined. */
export default function CountGrid({ kinds, counts }) {
  const t = useTranslator();
  const { formatCount } = useFormatter();
  return (
    <StatGrid
      stats={kinds.map((kind) => ({
        label: t(`backup.labels.${kind}`),
        value: counts ? formatCount(counts[kind]) : '—',
      }))}
    />
  );
}
