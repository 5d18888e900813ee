// Chromium and the libraries' browser builds log these; a phone does not.
const BROWSER_ONLY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  /Blocked aria-hidden on an element/,
  /Ignored attempt to cancel a touch/,
  /GL Driver Message|software WebGL/,
];

/** Collects the page's console errors and warnings, uncaught errors and requests. */
export function watchPage(page) {
  const allowedPatterns = [...BROWSER_ONLY_MESSAGES];
  const allowedOrigins = new Set();
  const messages = [];
  const requestUrls = [];

  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      messages.push(`Console ${message.type()}: ${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', (error) => messages.push(`Page error: ${error.stack || error.message}`));
  page.on('request', (request) => requestUrls.push(request.url()));

  return {
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    allowOrigin: (url) => allowedOrigins.add(new URL(url).origin),
    listProblems: () => [
      ...messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
      ...requestUrls
        .filter((url) => url.startsWith('http') && !allowedOrigins.has(new URL(url).origin))
        .map((url) => `External request: ${url}`),
    ],
  };
}
