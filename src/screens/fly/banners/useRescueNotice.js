import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';

export function useRescueNotice() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { database, rescue } = useServices();
  const isNewDatabase = useStore(database.store, (state) => state.isNew);
  const problem = useStore(rescue.store, (state) =>
    state.isNoticeDismissed ? null : state.problem,
  );
  // Unlisted files are reported only at the launch that found the database empty. More keeps showing them.
  if (problem === null || (problem === 'unlisted' && !isNewDatabase)) {
    return null;
  }
  return {
    name: 'rescue',
    tone: 'warning',
    title: t(`backup.rescue.${problem}.title`),
    message: t(`backup.rescue.${problem}.summary`),
    actions: [
      { label: t('backup.rescue.later'), onPress: rescue.dismissNotice },
      { label: t('backup.rescue.open'), onPress: () => navigation.navigate('Rescue') },
    ],
  };
}
