import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useTranslator } from '../../hooks/useSettings';
import { useLastBackup } from './useLastBackup';

export default function BackupRow() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { text } = useLastBackup();
  return (
    <ListRow
      icon="archive-outline"
      title={t('backup.title')}
      subtitle={text}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
