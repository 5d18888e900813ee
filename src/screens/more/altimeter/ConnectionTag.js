import Tag from '../../../components/Tag';
import { useTranslator } from '../../../hooks/useSettings';

const TONES = { connecting: 'info', connected: 'success', disconnected: 'warning' };

export default function ConnectionTag({ status }) {
  const t = useTranslator();
  return <Tag label={t(`altimeter.statuses.${status}`)} tone={TONES[status]} />;
}
