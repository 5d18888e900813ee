function findControl(element) {
  return element?.closest('[role]') ?? element;
}

/** On a phone a touch stays with its first view; a browser clicks whatever has appeared under it. */
export function suppressGhostClicks() {
  function handleTouchEnd(event) {
    const [{ clientX, clientY }] = event.changedTouches;
    const topElement = document.elementFromPoint(clientX, clientY);
    if (event.cancelable && findControl(topElement) !== findControl(event.target)) {
      event.preventDefault();
    }
  }
  // A target that is removed during the touch still receives its touchend, but the document does not.
  document.addEventListener(
    'touchstart',
    ({ target }) =>
      target.addEventListener('touchend', handleTouchEnd, { once: true, passive: false }),
    { capture: true },
  );
}
