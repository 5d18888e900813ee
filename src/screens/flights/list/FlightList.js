import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { CONTENT_STYLE } from '../../../components/ScrollContent';
import SectionLabel from '../../../components/SectionLabel';
import { buildLogbookRows } from '../../../domain/logbook/logbookRows';
import { useFormatter } from '../../../hooks/useSettings';
import FlightCard from './FlightCard';
import YearTotals from './YearTotals';

// The rendered rows, in screen heights. The default of 21 would load and render over 100 flights.
const WINDOW_SIZE = 4;

function MonthLabel({ time }) {
  return <SectionLabel>{useFormatter().formatMonth(time)}</SectionLabel>;
}

function renderRow({ item, index }, filter) {
  if (item.type === 'flight') {
    return <FlightCard flight={item.flight} />;
  }
  if (item.type === 'month') {
    return <MonthLabel time={item.time} />;
  }
  return (
    <View className={index === 0 ? '' : 'pt-5'}>
      <YearTotals time={item.time} filter={filter} />
    </View>
  );
}

/** listProps are those of the FlatList: its header, its empty state and onEndReached. */
export default function FlightList({ flights, filter, ...listProps }) {
  const rows = useMemo(() => buildLogbookRows(flights), [flights]);
  return (
    <FlatList
      data={rows}
      renderItem={(row) => renderRow(row, filter)}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}
