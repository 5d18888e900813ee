import Svg, { Circle, Path } from 'react-native-svg';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';

const TIP_ANCHOR = { x: 0.5, y: 1 };
const PIN_PATH = 'M17 42C11 33 2 26 2 17a15 15 0 0 1 30 0c0 9-9 16-15 25Z';

export default function PinMarker({ position }) {
  const { MarkerView } = useMapComponents();
  return (
    <MarkerView
      coordinate={[position.lon, position.lat]}
      anchor={TIP_ANCHOR}
      allowOverlap
      pointerEvents="none"
    >
      <Svg width={34} height={44}>
        <Path
          d={PIN_PATH}
          fill={COLORS.accent}
          stroke={COLORS.panel}
          strokeLinejoin="round"
          strokeWidth={3}
        />
        <Circle cx={17} cy={17} r={5} fill={COLORS.panel} />
      </Svg>
    </MarkerView>
  );
}
