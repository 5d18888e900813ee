import Header from '../../components/Header';
import { useTranslator } from '../../hooks/useSettings';

export default function RoutesScreen() {
  const t = useTranslator();
  return <Header title={t('app.tabs.Routes')} />;
}
