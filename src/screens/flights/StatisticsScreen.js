import { useState } from 'react';
import { FlatList, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryContent from '../../components/QueryContent';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import SegmentedControl from '../../components/SegmentedControl';
import StatGrid from '../../components/StatGrid';
import { useLogbookStatistics } from '../../hooks/useLogbook';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import PersonalBests from './statistics/PersonalBests';
import TotalsCard from './statistics/TotalsCard';

const GROUP_NAMES = ['year', 'wing', 'site'];

function Statistics({ statistics }) {
  const t = useTranslator();
  const { formatCount, formatDistance, formatDuration } = useFormatter();
  const [groupName, setGroupName] = useState('year');
  const { totals, bests } = statistics;
  const stats = [
    { label: t('logbook.statistics.flights'), value: formatCount(totals.flightCount) },
    { label: t('flights.list.airtime'), ...formatDuration(totals.airtimeMillis) },
    { label: t('logbook.statistics.totalXc'), ...formatDistance(totals.xcDistanceM) },
  ];
  const header = (
    <View className="gap-2.5">
      <Card>
        <View className="py-3.5 pl-4 pr-1">
          <StatGrid stats={stats} />
        </View>
      </Card>
      <SectionLabel>{t('logbook.statistics.bests')}</SectionLabel>
      <PersonalBests bests={bests} />
      <SectionLabel>{t('logbook.statistics.totals')}</SectionLabel>
      <SegmentedControl
        label={t('logbook.statistics.totals')}
        options={GROUP_NAMES.map((value) => ({ value, label: t(`logbook.fields.${value}`) }))}
        value={groupName}
        onChange={setGroupName}
      />
    </View>
  );
  return (
    <FlatList
      data={statistics[groupName]}
      keyExtractor={({ key }) => JSON.stringify(key)}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <TotalsCard
          title={String(item.key ?? t(`logbook.statistics.unknown.${groupName}`))}
          totals={item}
          airtimeFraction={item.airtimeMillis / totals.airtimeMillis}
        />
      )}
    />
  );
}

export default function StatisticsScreen({ navigation }) {
  const t = useTranslator();
  const renderStatistics = (statistics) =>
    statistics.totals.flightCount > 0 ? (
      <Statistics statistics={statistics} />
    ) : (
      <EmptyState
        icon="trophy-outline"
        title={t('logbook.statistics.emptyTitle')}
        message={t('logbook.statistics.emptyMessage')}
      >
        <Button
          label={t('flights.list.goToFly')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Fly' })}
        />
      </EmptyState>
    );
  return (
    <>
      <Header title={t('logbook.statistics.title')} hasBackButton />
      <QueryContent query={useLogbookStatistics()}>{renderStatistics}</QueryContent>
    </>
  );
}
