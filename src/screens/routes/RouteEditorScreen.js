import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryContent from '../../components/QueryContent';
import { useRouteList, useStoredRoute } from '../../hooks/useRoutes';
import { useTranslator } from '../../hooks/useSettings';
import { findUniqueName } from '../../utils/findUniqueName';
import RouteEditor from './editor/RouteEditor';

const FILL_STYLE = { flex: 1 };

export default function RouteEditorScreen({ route: { params } }) {
  const routeId = params?.routeId;
  return routeId ? <StoredRouteEditor routeId={routeId} /> : <NewRouteEditor />;
}

function NewRouteEditor() {
  const t = useTranslator();
  const query = useRouteList();
  if (!query.data) {
    return <EditorPlaceholder query={query} />;
  }
  const isNameTaken = (candidate) => query.data.some((route) => route.name === candidate);
  const name = findUniqueName(t('routes.list.newRoute'), isNameTaken);
  return <RouteEditor initialRoute={{ name, points: [] }} />;
}

function StoredRouteEditor({ routeId }) {
  const query = useStoredRoute(routeId);
  return query.data ? (
    <RouteEditor initialRoute={query.data} />
  ) : (
    <EditorPlaceholder query={query} />
  );
}

/** The loading and error states, and the state of a route that no longer exists. */
function EditorPlaceholder({ query }) {
  const t = useTranslator();
  return (
    <SafeAreaView style={FILL_STYLE}>
      <Header title={t('routes.editor.title')} hasBackButton />
      <QueryContent query={query}>
        {() => <EmptyState icon="trail-sign-outline" title={t('routes.editor.missingTitle')} />}
      </QueryContent>
    </SafeAreaView>
  );
}
