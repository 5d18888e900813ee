import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

export function useLastBackup() {
  const t = useTranslator();
  const { formatDate } = useFormatter();
  const time = useStore(useServices().backup.store, (state) => state.lastBackupAt);
  return time === null
    ? { hasBackup: false, text: t('backup.noBackup') }
    : { hasBackup: true, text: t('backup.lastBackup', { date: formatDate(time) }) };
}
