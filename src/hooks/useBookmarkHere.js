import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** Returns the function that bookmarks the current position at once, without a form. */
export function useBookmarkHere() {
  const navigation = useNavigation();
  const { bookmarks, messages } = useServices();
  const bookmarkMutation = useMutation({
    mutationFn: bookmarks.bookmarkCurrentPosition,
    onSuccess(bookmarkId) {
      if (bookmarkId === null) {
        messages.showMessage('bookmarks.noFixToBookmark');
        return;
      }
      const openForm = () => navigation.navigate('BookmarkEditor', { bookmarkId });
      messages.showMessage(
        'bookmarks.bookmarkedHere',
        {},
        { labelKey: 'common.edit', onPress: openForm },
      );
    },
  });
  return () => bookmarkMutation.mutate();
}
