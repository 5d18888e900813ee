import { FlatList } from 'react-native';
import AppText from '../AppText';
import BottomSheet from '../overlays/BottomSheet';
import { CONTENT_STYLE } from '../ScrollContent';
import AirspaceCard from './AirspaceCard';

function renderPlainCard({ airspace }) {
  return <AirspaceCard airspace={airspace} />;
}

/** A sheet with one card for each of `items`, which have an `airspace`. */
export default function AirspaceListSheet({
  message,
  items,
  renderCard = renderPlainCard,
  ...sheetProps
}) {
  return (
    <BottomSheet isScrollable={false} {...sheetProps}>
      <FlatList
        data={items}
        keyExtractor={({ airspace }) => airspace.id}
        renderItem={({ item }) => renderCard(item)}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <AppText variant="secondary" className="px-1 pb-1">
            {message}
          </AppText>
        }
      />
    </BottomSheet>
  );
}
