import { FlatList } from 'react-native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/overlays/BottomSheet';
import QueryContent from '../../../components/QueryContent';
import { useRouteList } from '../../../hooks/useRoutes';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';

/** Lists the stored tasks. onSelect receives the id of a route. */
export default function TaskChooserSheet({ onSelect, onClose }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  return (
    <BottomSheet title={t('tasks.result.chooseTitle')} isScrollable={false} onClose={onClose}>
      <QueryContent query={useRouteList()}>
        {(routes) => (
          <FlatList
            data={routes.filter(({ task }) => task !== null)}
            contentContainerClassName="px-1.5 pb-4"
            ListEmptyComponent={
              <AppText tone="mutedForeground" className="px-3.5 pb-4">
                {t('tasks.result.noTasks')}
              </AppText>
            }
            renderItem={({ item: { id, name, distanceM } }) => (
              <ListRow
                icon="stopwatch-outline"
                title={name}
                subtitle={t('tasks.optimized', { distance: formatDistance(distanceM).text })}
                onPress={() => onSelect(id)}
              />
            )}
          />
        )}
      </QueryContent>
    </BottomSheet>
  );
}
