const styleElement = document.head.appendChild(document.createElement('style'));

/**
 * Simulates a notch. In a browser, react-native-safe-area-context measures an element that is padded
 * by env(safe-area-inset-*), and a page cannot set those variables.
 */
export function setSafeAreaInsets({ top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const padding = `${top}px ${right}px ${bottom}px ${left}px`;
  styleElement.textContent = `[style*='safe-area-inset'] { padding: ${padding} !important; }`;
}
