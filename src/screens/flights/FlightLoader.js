import MapScreenLoader from '../../components/map/MapScreenLoader';
import { useTranslator } from '../../hooks/useSettings';

export default function FlightLoader(loaderProps) {
  const t = useTranslator();
  return (
    <MapScreenLoader
      title={t('app.tabs.Flights')}
      missingTitle={t('flights.detail.missing')}
      {...loaderProps}
    />
  );
}
