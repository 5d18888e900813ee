import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { COLORS } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import { LogoShape } from './Logo';
import ScrollContent from './ScrollContent';

/** Fills a screen that has nothing to show; see EmptyContent for the props. */
export default function EmptyState(props) {
  return (
    <ScrollContent>
      <View className="grow py-4">
        <EmptyContent {...props} />
      </View>
    </ScrollContent>
  );
}

/**
 * An EmptyState inside a list, which scrolls by itself. `children` are the buttons for the next step.
 * With isNarrow it shares a landscape screen with other content, and omits its illustration there.
 */
export function EmptyContent({ icon, title, message, isNarrow = false, children }) {
  const isLandscape = useIsLandscape();
  const directionClass = isLandscape ? 'flex-row' : 'flex-col';
  return (
    <View className={`grow items-center justify-center gap-7 px-5 ${directionClass}`}>
      {!(isLandscape && isNarrow) && <MountainIllustration icon={icon} />}
      <View className="w-full max-w-[320px] shrink gap-2">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText tone="mutedForeground" className="text-center">
            {message}
          </AppText>
        )}
        <View className="gap-1 pt-3">{children}</View>
      </View>
    </View>
  );
}

/** A dashed track over mountains that ends at `icon`, or at the paraglider without one. */
function MountainIllustration({ icon }) {
  return (
    <View aria-hidden>
      <Svg width={220} height={130} viewBox="0 0 220 130">
        <Path d="M0 130L52 72L78 98L122 46L168 102L189 84L220 130Z" fill={COLORS.card} />
        <Path
          d="M56 64C80 62 96 54 86 46C74 38 78 54 96 38C116 20 138 16 158 20"
          fill="none"
          stroke={COLORS.accent}
          strokeDasharray="3 6"
          strokeLinecap="round"
          strokeWidth={2}
        />
        {!icon && <LogoShape transform="translate(164 4) scale(0.32)" />}
      </Svg>
      {icon && (
        <View className="absolute right-4 top-0">
          <Icon name={icon} size={38} tone="accent" />
        </View>
      )}
    </View>
  );
}
