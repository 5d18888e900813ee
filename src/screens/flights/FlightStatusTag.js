import Tag from '../../components/Tag';
import { useTranslator } from '../../hooks/useSettings';

const TONES = { recording: 'danger', interrupted: 'warning' };

/** `status` comes from `useFlightStatus`. A finished flight has no tag. */
export default function FlightStatusTag({ status }) {
  const t = useTranslator();
  return status in TONES && <Tag label={t(`flights.tags.${status}`)} tone={TONES[status]} />;
}
