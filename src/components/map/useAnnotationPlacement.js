import { use, useEffectEvent, useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { calculateLabelOffset } from '../../domain/map/labelPlacement';
import { LabelPlacementContext } from './LabelPlacement';

const EMPTY_STORE = createStore(() => ({ placements: {} }));

/**
 * Returns the placement of `annotation`, which has no id yet; see `placeLabels`. It is undefined until
 * the first placement. Outside a LabelPlacement it is the first choice, with `isUnchecked`.
 */
export function useAnnotationPlacement(annotation) {
  const store = use(LabelPlacementContext);
  const id = useId();
  const serializedAnnotation = JSON.stringify(annotation);
  const registerAnnotation = useEffectEvent(() =>
    store?.setState(({ annotations }) => ({
      annotations: { ...annotations, [id]: { ...annotation, id } },
    })),
  );
  useLayoutEffect(() => {
    registerAnnotation();
  }, [serializedAnnotation]);
  useLayoutEffect(
    () => () =>
      store?.setState(({ annotations: { [id]: _removedAnnotation, ...annotations } }) => ({
        annotations,
      })),
    [store, id],
  );

  const placement = useStore(
    store ?? EMPTY_STORE,
    useShallow(({ placements }) => placements[id]),
  );
  if (store !== null) {
    return placement;
  }
  return {
    isUnchecked: true,
    isMarkerVisible: annotation.markerSize > 0,
    sizeIndex: 0,
    side: annotation.sides[0],
    offset: calculateLabelOffset(annotation.markerSize),
  };
}
