import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useTranslator } from '../../hooks/useSettings';
import NoticeCard from '../more/NoticeCard';
import CountGrid from './CountGrid';

const COUNTED_KINDS = ['flights', 'points', 'routes', 'bookmarks', 'airspaces', 'maps'];

export default function RescueResult({ counts, damagedKinds }) {
  const t = useTranslator();
  if (damagedKinds.length > 0 && COUNTED_KINDS.every((kind) => counts[kind] === 0)) {
    return (
      <NoticeCard
        icon="alert-circle-outline"
        tone="danger"
        title={t('backup.rescue.unreadable.title')}
        message={t('backup.rescue.unreadable.message')}
      />
    );
  }
  return (
    <NoticeCard
      icon="checkmark-circle-outline"
      tone="success"
      title={t('backup.rescue.rescued.title')}
      message={t('backup.rescue.rescued.message')}
    >
      <CountGrid kinds={COUNTED_KINDS} counts={counts} />
      {damagedKinds.map((kind) => (
        <View key={kind} className="flex-row gap-2">
          <Icon name="warning-outline" size={20} tone="warning" />
          <AppText tone="warning" className="flex-1">
            {t(`backup.losses.${kind}`)}
          </AppText>
        </View>
      ))}
    </NoticeCard>
  );
}
