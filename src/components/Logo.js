import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../styles/tokens';

/** The paraglider in a 132 × 98 box, for use inside an Svg. */
export function LogoShape(groupProps) {
  return (
    <G {...groupProps}>
      <Path
        d="M10 37L66 83L122 37M46 26L66 83L86 26"
        fill="none"
        stroke={COLORS.accent}
        strokeOpacity={0.7}
        strokeWidth={2.4}
      />
      <Path d="M1 35C16-11 116-11 131 35C96 13 36 13 1 35Z" fill={COLORS.accent} />
      <Circle cx={66} cy={88} r={8.5} fill={COLORS.foreground} />
    </G>
  );
}

export default function Logo() {
  return (
    <Svg width={108} height={80} viewBox="0 0 132 98">
      <LogoShape />
    </Svg>
  );
}
