import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MAX_BOOKMARK_PHOTO_COUNT } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';

/** The photos of a form. When it unmounts, the files that were added but not saved are deleted. */
export function usePhotoDraft(initialPhotoNames) {
  const { messages, photoStore } = useServices();
  const [draft] = useState(photoStore.createPhotoDraft);
  const [photoNames, setPhotoNames] = useState(initialPhotoNames);
  const addMutation = useMutation({
    mutationFn: (source) => draft.addPhotos(source, MAX_BOOKMARK_PHOTO_COUNT - photoNames.length),
    onSuccess: (result) => setPhotoNames((names) => [...names, ...result.photoNames]),
  });
  useEffect(
    () => () => {
      draft.releasePhotos().catch(messages.showError);
    },
    [draft, messages],
  );

  return {
    photoNames,
    hasChanges: photoNames.join() !== initialPhotoNames.join(),
    pendingSource: addMutation.isPending ? addMutation.variables : null,
    problem: addMutation.data?.problem ?? null,
    addPhotos: addMutation.mutate,
    removePhoto: (photoName) =>
      setPhotoNames((names) => names.filter((name) => name !== photoName)),
  };
}
