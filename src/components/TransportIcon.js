import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import Svg, { Path } from 'react-native-svg';

const FONT_ICONS = {
  balloon: 'airballoon',
  aircraft: 'airplane',
  car: 'car',
  bike: 'bike',
  snowboard: 'snowboard',
  ship: 'sail-boat',
};

// Aircraft that the icon font lacks, in a 24 × 24 box: filled `shapes` and stroked `lines`.
const DRAWINGS = {
  paraglider: {
    shapes: 'M1 9.5C3 0 21 0 23 9.5C17 5.5 7 5.5 1 9.5ZM12 17.6a2.4 2.4 0 1 0 .01 0Z',
    lines: 'M2.5 10.5L12 19L21.5 10.5M8.5 8.5L12 19L15.5 8.5',
  },
  hangGlider: {
    shapes: 'M12 3L24 12.5L12 9.5L0 12.5ZM12 14.4a2 2 0 1 0 .01 0Z',
    lines: 'M12 9.5L6.5 20.5H17.5Z',
  },
  sailplane: {
    shapes:
      'M12 3C13.3 3 13.6 6 13.4 8.6L24 9.6V10.8L13.1 11.2L12.5 18.8L15.5 19.4V20.6H8.5V19.4L11.5 18.8L10.9 11.2L0 10.8V9.6L10.6 8.6C10.4 6 10.7 3 12 3Z',
  },
  airship: {
    shapes:
      'M24 11C24 7.5 19 5.5 14 5.5C11 5.5 8 6.5 5.5 8L3 5.5H0.5L2 11L0.5 16.5H3L5.5 14C8 15.5 11 16.5 14 16.5C19 16.5 24 14.5 24 11ZM10.5 17.5H17.5L16.5 20H11.5Z',
  },
};

/** An icon set for `Icon` whose names are the transport types. */
export default function TransportIcon({ name, size, color, ...accessibilityProps }) {
  const drawing = DRAWINGS[name];
  if (drawing === undefined) {
    return (
      <MaterialCommunityIcons
        name={FONT_ICONS[name]}
        size={size}
        color={color}
        {...accessibilityProps}
      />
    );
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" {...accessibilityProps}>
      <Path d={drawing.shapes} fill={color} />
      {drawing.lines && (
        <Path d={drawing.lines} fill="none" stroke={color} strokeLinejoin="round" />
      )}
    </Svg>
  );
}
