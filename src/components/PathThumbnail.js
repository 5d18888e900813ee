import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { THUMBNAIL_SIZE } from '../domain/track/thumbnail';
import { COLORS } from '../styles/tokens';

const MARGIN = 16;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${THUMBNAIL_SIZE + 2 * MARGIN} ${THUMBNAIL_SIZE + 2 * MARGIN}`;

/** `path` comes from `buildThumbnailPath`. */
export default function PathThumbnail({ path, color = COLORS.accent }) {
  return (
    <View aria-hidden className="h-[76px] w-[76px] rounded-2xl bg-canvas">
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
