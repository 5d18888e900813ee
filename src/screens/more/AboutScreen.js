import { groups } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import appConfig from '../../../app.json';
import AppIdentity from '../../components/AppIdentity';
import Card from '../../components/Card';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import RiskNotice from '../../components/RiskNotice';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import { FONT_CREDIT, LIBRARY_CREDITS } from '../../config/credits';
import { ELEVATION_SOURCE } from '../../config/mapSources';
import { useMapSources } from '../../hooks/useMapSource';
import { useTranslator } from '../../hooks/useSettings';

const TERRAIN_CREDITS = [{ title: ELEVATION_SOURCE.name, subtitle: ELEVATION_SOURCE.attribution }];

/** Sources with the same attribution and license share one entry. */
function listMapCredits(sources, t) {
  const describeCredit = ({ attribution, license }) =>
    license ? `${attribution}\n${t(`maps.licenses.${license}`)}` : attribution;
  return groups(sources, describeCredit).map(([subtitle, members]) => ({
    title: members.map(({ name }) => name).join(', '),
    subtitle,
  }));
}

export default function AboutScreen() {
  const t = useTranslator();
  const mapCredits = listMapCredits(useMapSources(), t);
  const libraryCredits = LIBRARY_CREDITS.map(({ name, license }) => ({
    title: name,
    subtitle: license,
  }));
  return (
    <>
      <Header title={t('settings.about.title')} hasBackButton />
      <ScrollContent>
        <View className="pb-4 pt-2">
          <AppIdentity caption={t('settings.about.version', { version: appConfig.expo.version })} />
        </View>
        <RiskNotice />
        <SectionLabel>{t('settings.about.creditsSection')}</SectionLabel>
        <Card>
          <CreditListRow
            icon="map-outline"
            title={t('settings.about.mapSources')}
            subtitle={t('settings.about.mapSourcesHint')}
            credits={mapCredits}
          />
          <CreditListRow
            icon="image-filter-hdr"
            iconSet="material"
            title={t('settings.about.terrain')}
            subtitle={ELEVATION_SOURCE.name}
            credits={TERRAIN_CREDITS}
          />
          <ListRow icon="globe-outline" title="Mapbox" subtitle={t('settings.about.mapbox')} />
          <ListRow icon="text-outline" title={t('settings.about.font')} subtitle={FONT_CREDIT} />
          <CreditListRow
            icon="code-slash-outline"
            title={t('settings.about.libraries')}
            subtitle={t('settings.about.librariesHint')}
            credits={libraryCredits}
          />
        </Card>
      </ScrollContent>
    </>
  );
}

/** A row that opens `credits`, each `{ title, subtitle }`, in a sheet. */
function CreditListRow({ credits, ...rowProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title={rowProps.title} onClose={() => setIsSheetOpen(false)}>
          <Card>
            {credits.map(({ title, subtitle }) => (
              <ListRow key={title + subtitle} title={title} subtitle={subtitle} />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
