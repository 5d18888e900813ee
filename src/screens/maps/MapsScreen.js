import Header from '../../components/Header';
import { useTranslator } from '../../hooks/useSettings';

export default function MapsScreen() {
  const t = useTranslator();
  return <Header title={t('app.tabs.Maps')} />;
}
