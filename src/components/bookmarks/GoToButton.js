import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import { isGoToDestination } from '../../services/bookmarks/createBookmarks';
import Button from '../Button';

/** Makes the bookmark the Fly screen's target and calls onStart, or cancels that again. */
export default function GoToButton({ bookmark, onStart }) {
  const t = useTranslator();
  const { messages, routeGuidance } = useServices();
  const isTarget = useStore(routeGuidance.store, ({ destination }) =>
    isGoToDestination(bookmark, destination),
  );

  function startGoTo() {
    routeGuidance.goToPlace(bookmark);
    messages.showMessage('bookmarks.goToStarted', { name: bookmark.name });
    onStart();
  }

  if (isTarget) {
    return (
      <Button
        variant="secondary"
        icon="close"
        label={t('bookmarks.cancelGoTo')}
        onPress={() => routeGuidance.cancelGoTo()}
      />
    );
  }
  return <Button icon="navigate" label={t('bookmarks.goTo')} onPress={startGoTo} />;
}
