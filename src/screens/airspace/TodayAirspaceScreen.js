import { useMemo } from 'react';
import { SectionList, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import SkeletonList from '../../components/SkeletonList';
import { useServices } from '../../context/ServicesContext';
import { listTodaySections } from '../../domain/airspace/todayAirspaces';
import { useAirspaceLibrary, useAirspaceRules, useTopAltitude } from '../../hooks/useAirspace';
import { useAreaCenter } from '../../hooks/useAreaCenter';
import { useElevations } from '../../hooks/useElevations';
import { useRouteGuidance } from '../../hooks/useRoutes';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import TodayAirspaceCard from './TodayAirspaceCard';

const EMPTY_STATE_ICONS = {
  noPosition: 'locate-outline',
  noData: 'layers-outline',
  noAirspace: 'shield-checkmark-outline',
};

function EmptyList({ reason, altitude }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  return (
    <EmptyState
      icon={EMPTY_STATE_ICONS[reason]}
      title={t(`airspace.today.empty.${reason}.title`)}
      message={t(`airspace.today.empty.${reason}.message`, { altitude })}
    >
      {reason === 'noData' && (
        <Button
          label={t('airspace.importFile')}
          onPress={() => fileImport.pickAndImportFile('airspace')}
        />
      )}
    </EmptyState>
  );
}

function TodayList({ rules, onDone }) {
  const t = useTranslator();
  const { formatAltitude } = useFormatter();
  const { files } = useAirspaceLibrary();
  const position = useAreaCenter();
  const route = useRouteGuidance((state) => state.activeRoute);
  const routePoints = route?.points ?? null;
  const positions = useMemo(
    () => [position, ...(routePoints ?? [])].filter(Boolean),
    [position, routePoints],
  );
  const elevationM = useElevations(positions)?.[0] ?? null;
  const topAltitudeM = useTopAltitude(positions);
  const sections = useMemo(
    () => listTodaySections(rules, { position, elevationM, routePoints, topAltitudeM }),
    [rules, position, elevationM, routePoints, topAltitudeM],
  );
  const altitude = formatAltitude(topAltitudeM).text;
  const isCovered = positions.every(rules.index.isCovered);

  if (files.length === 0 || (sections.length === 0 && !isCovered)) {
    return <EmptyList reason="noData" />;
  }
  if (sections.length === 0) {
    const reason = positions.length === 0 ? 'noPosition' : 'noAirspace';
    return <EmptyList reason={reason} altitude={altitude} />;
  }
  const introduction = [
    route === null
      ? t('airspace.today.aroundYou', { altitude })
      : t('airspace.today.alongRoute', { altitude, name: route.name }),
    t('airspace.today.caution'),
    !isCovered && t('airspace.today.partialData'),
  ];
  return (
    <>
      <SectionList
        sections={sections.map(({ name, items }) => ({ key: name, data: items }))}
        keyExtractor={({ airspace }) => airspace.id}
        renderItem={({ item }) => <TodayAirspaceCard item={item} />}
        renderSectionHeader={({ section }) => (
          <SectionLabel>{t(`airspace.today.sections.${section.key}`)}</SectionLabel>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <AppText tone="mutedForeground" className="px-1">
            {introduction.filter(Boolean).join(' ')}
          </AppText>
        }
      />
      <View className="w-full max-w-content self-center px-4 py-2">
        <Button label={t('common.done')} onPress={onDone} />
      </View>
    </>
  );
}

/** What lies at the pilot's position and along the route, with the day's choice for each. */
export default function TodayAirspaceScreen({ navigation }) {
  const t = useTranslator();
  const rules = useAirspaceRules();
  return (
    <>
      <Header title={t('airspace.today.title')} hasBackButton />
      {rules === null ? (
        <SkeletonList />
      ) : (
        <TodayList rules={rules} onDone={() => navigation.goBack()} />
      )}
    </>
  );
}
