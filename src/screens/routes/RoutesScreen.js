import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ImportButton from '../../components/ImportButton';
import QueryContent from '../../components/QueryContent';
import { useServices } from '../../context/ServicesContext';
import { useRouteList } from '../../hooks/useRoutes';
import { useTranslator } from '../../hooks/useSettings';
import { useIsNarrowPanel } from './editor/useIsNarrowPanel';
import RouteList from './RouteList';

export default function RoutesScreen({ navigation }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  const isNarrow = useIsNarrowPanel();
  const query = useRouteList();
  const createRoute = () => navigation.navigate('RouteEditor');
  const importFile = () => fileImport.pickAndImportFile('route');

  const emptyState = (
    <EmptyState
      icon="flag"
      title={t('routes.list.emptyTitle')}
      message={t('routes.list.emptyMessage')}
    >
      <Button label={t('routes.list.planRoute')} onPress={createRoute} />
      <Button label={t('routes.list.importRoute')} variant="text" onPress={importFile} />
    </EmptyState>
  );

  return (
    <>
      <Header title={t('app.tabs.Routes')} hasSmallTitle={isNarrow}>
        <IconButton
          icon="qr-code-outline"
          variant="header"
          label={t('tasks.scan.title')}
          onPress={() => navigation.navigate('TaskScan')}
        />
        <ImportButton kind="route" />
        <IconButton
          icon="add"
          variant="header"
          label={t('routes.list.newRoute')}
          onPress={createRoute}
        />
      </Header>
      <QueryContent query={query}>
        {(routes) => (routes.length === 0 ? emptyState : <RouteList routes={routes} />)}
      </QueryContent>
    </>
  );
}
