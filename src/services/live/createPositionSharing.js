// About one meter.
const COORDINATE_DECIMAL_COUNT = 5;

/** Sends the pilot's position to a retrieve driver, as text that fits any messenger or an SMS. */
export function createPositionSharing({ platform, settings, messages, live }) {
  function buildText(fix, isCurrent) {
    const t = settings.getTranslator();
    // Map apps accept only a decimal point, whatever the language.
    const lat = fix.lat.toFixed(COORDINATE_DECIMAL_COUNT);
    const lon = fix.lon.toFixed(COORDINATE_DECIMAL_COUNT);
    const time = settings.getFormatter().formatDateTime(fix.t);
    return [
      isCurrent ? t('soaring.sharing.current', { time }) : t('soaring.sharing.lastKnown', { time }),
      `${lat}, ${lon}`,
      `geo:${lat},${lon}`,
      // iOS has no app for a geo link.
      `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
    ].join('\n');
  }

  return {
    async sharePosition() {
      const { fix, lastFix } = live.store.getState().flightState;
      if (lastFix === null) {
        messages.showMessage('soaring.sharing.noPosition');
        return;
      }
      await platform.sharing.shareText(buildText(lastFix, fix !== null));
    },
  };
}
