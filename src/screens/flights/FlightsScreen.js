import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ImportButton from '../../components/ImportButton';
import QueryContent from '../../components/QueryContent';
import { useServices } from '../../context/ServicesContext';
import { useFlightList } from '../../hooks/useFlights';
import { useTranslator } from '../../hooks/useSettings';
import FlightList from './list/FlightList';

export default function FlightsScreen({ navigation }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  const query = useFlightList();
  const importFlight = () => fileImport.pickAndImportFile('flight');

  function loadNextPage() {
    if (query.hasNextPage) {
      // A running refresh is not cancelled, or the list would keep its outdated rows.
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderFlights(flights) {
    if (flights.length > 0) {
      return <FlightList flights={flights} onEndReached={loadNextPage} />;
    }
    return (
      <EmptyState title={t('flights.list.empty')}>
        <Button label={t('flights.list.goToFly')} onPress={() => navigation.navigate('Fly')} />
        <Button label={t('flights.list.importFlight')} variant="text" onPress={importFlight} />
      </EmptyState>
    );
  }

  return (
    <>
      <Header title={t('app.tabs.Flights')}>
        <ImportButton kind="flight" />
      </Header>
      <QueryContent query={query}>{renderFlights}</QueryContent>
    </>
  );
}
