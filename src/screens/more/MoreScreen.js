import Card from '../../components/Card';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import { GLIDING_TRANSPORTS } from '../../config/gliderClasses';
import { useSetting, useTranslator } from '../../hooks/useSettings';
import BackupRow from '../backup/BackupRow';
import RescueCard from '../backup/RescueCard';

export default function MoreScreen({ navigation }) {
  const t = useTranslator();
  const transport = useSetting('transport');
  const isGliding = GLIDING_TRANSPORTS.includes(transport);
  return (
    <>
      <Header title={t('app.tabs.More')} />
      <ScrollContent>
        <RescueCard />
        <Card>
          <ListRow
            icon="checkmark-done"
            title={t('preflight.title')}
            subtitle={t('settings.more.preflightHint')}
            onPress={() => navigation.navigate('Preflight')}
          />
        </Card>
        <SectionLabel>{t('settings.more.dataSection')}</SectionLabel>
        <Card>
          {isGliding && (
            <ListRow
              icon={transport}
              iconSet="transport"
              title={t('glide.gliders.title')}
              subtitle={t('glide.gliders.moreHint')}
              onPress={() => navigation.navigate('Gliders')}
            />
          )}
          <ListRow
            icon="layers-outline"
            title={t('airspace.title')}
            subtitle={t('settings.more.airspaceHint')}
            onPress={() => navigation.navigate('Airspace')}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('bookmarks.title')}
            subtitle={t('settings.more.bookmarksHint')}
            onPress={() => navigation.navigate('BookmarkSets')}
          />
        </Card>
        <SectionLabel>{t('settings.sections.app')}</SectionLabel>
        <Card>
          <ListRow
            icon="settings-outline"
            title={t('settings.title')}
            subtitle={t('settings.more.settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
          <BackupRow />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.more.aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </>
  );
}
