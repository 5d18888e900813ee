const PLACEHOLDER_STYLE = {
  position: 'absolute',
  display: 'grid',
  placeItems: 'center',
  borderRadius: 11,
  background: 'rgba(255, 255, 255, 0.5)',
  color: 'rgba(0, 0, 0, 0.55)',
  font: '600 11px sans-serif',
  pointerEvents: 'none',
};

/** Placeholders that take the space of Mapbox's logo and attribution button. */
export default function Ornaments({
  logoEnabled = true,
  logoPosition = { left: 8, bottom: 8 },
  attributionEnabled = true,
  attributionPosition = { right: 8, bottom: 8 },
}) {
  return (
    <div aria-hidden>
      {logoEnabled && (
        <div
          data-testid="map-logo"
          style={{ ...PLACEHOLDER_STYLE, width: 85, height: 21, ...logoPosition }}
        >
          MapLibre
        </div>
      )}
      {attributionEnabled && (
        <div
          data-testid="map-attribution"
          style={{ ...PLACEHOLDER_STYLE, width: 22, height: 22, ...attributionPosition }}
        >
          i
        </div>
      )}
    </div>
  );
}
