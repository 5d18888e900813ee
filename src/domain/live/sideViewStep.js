/** The newest result of the side view's slow job, or null while there is no glide to show. */
export const SIDE_VIEW_STEP = {
  key: 'sideView',
  initialValue: null,
  update({ sideView, glide }, sample) {
    if (glide.model === null || glide.origin === null) {
      return null;
    }
    return sample.type === 'sideView' ? sample.result : sideView;
  },
};
