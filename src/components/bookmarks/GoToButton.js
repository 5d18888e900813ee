import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import Button from '../Button';

/** Makes the bookmark the Fly screen's target and calls onStart, or cancels that again. */
export default function GoToButton({ bookmark, onStart }) {
  const t = useTranslator();
  const { messages, goTo } = useServices();
  const isTarget = useStore(
    goTo.store,
    ({ destination }) => destination?.bookmarkId === bookmark.id,
  );

  function startGoTo() {
    goTo.setDestination({ ...bookmark, bookmarkId: bookmark.id });
    messages.showMessage('bookmarks.goToStarted', { name: bookmark.name });
    onStart();
  }

  if (isTarget) {
    return (
      <Button
        variant="secondary"
        icon="close"
        label={t('bookmarks.cancelGoTo')}
        onPress={() => goTo.clearDestination()}
      />
    );
  }
  return <Button icon="navigate" label={t('bookmarks.goTo')} onPress={startGoTo} />;
}
