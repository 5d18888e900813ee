import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ImportButton from '../../components/ImportButton';
import QueryContent from '../../components/QueryContent';
import { useServices } from '../../context/ServicesContext';
import { useFlightList } from '../../hooks/useFlights';
import { useTranslator } from '../../hooks/useSettings';
import FlightFilters from './list/FlightFilters';
import FlightList from './list/FlightList';

const EMPTY_FILTER = { text: '', year: null, site: null, wing: null };

function NoMatch({ onClear }) {
  const t = useTranslator();
  return (
    <View className="items-center gap-2 px-5 py-8">
      <Icon name="search-outline" size={36} tone="mutedForeground" />
      <AppText variant="heading">{t('logbook.filter.noMatch')}</AppText>
      <Button variant="text" label={t('logbook.filter.clear')} onPress={onClear} />
    </View>
  );
}

export default function FlightsScreen({ navigation }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isFiltered = Object.keys(filter).some((name) => filter[name] !== EMPTY_FILTER[name]);
  const query = useFlightList(filter);
  const importFlight = () => fileImport.pickAndImportFile('flight');

  function loadNextPage() {
    if (query.hasNextPage) {
      // A running refresh is not cancelled, or the list would keep its outdated rows.
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderFlights(flights) {
    if (flights.length > 0 || isFiltered || query.isPlaceholderData) {
      return (
        <FlightList
          flights={flights}
          filter={filter}
          ListHeaderComponent={<FlightFilters filter={filter} onChange={setFilter} />}
          ListEmptyComponent={<NoMatch onClear={() => setFilter(EMPTY_FILTER)} />}
          onEndReached={loadNextPage}
        />
      );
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
        <IconButton
          variant="header"
          icon="stats-chart-outline"
          label={t('logbook.statistics.title')}
          onPress={() => navigation.navigate('Statistics')}
        />
        <ImportButton kind="flight" />
      </Header>
      <QueryContent query={query}>{renderFlights}</QueryContent>
    </>
  );
}
