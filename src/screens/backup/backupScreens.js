import BackupScreen from './BackupScreen';
import RescueScreen from './RescueScreen';

export const BACKUP_SCREENS = [
  { name: 'Backup', component: BackupScreen },
  { name: 'Rescue', component: RescueScreen },
];
