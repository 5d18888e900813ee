import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

/** Leads to the rescue while there is a problem or a damaged file. */
export default function RescueCard() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { problem, files } = useStore(useServices().rescue.store);
  if (problem === null && files.length === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="medkit-outline"
        tone={problem ? 'warning' : 'mutedForeground'}
        title={t(problem ? `backup.rescue.${problem}.title` : 'backup.rescue.title')}
        subtitle={t(`backup.rescue.${problem ?? 'rescued'}.summary`)}
        onPress={() => navigation.navigate('Rescue')}
      />
    </Card>
  );
}
