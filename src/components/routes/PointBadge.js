import { Text, View } from 'react-native';

const VARIANTS = {
  map: { classes: 'h-[30px] min-w-[30px] border-2 border-white bg-routeLine', text: 'text-white' },
  mapSelected: { classes: 'h-9 min-w-9 border-2 border-white bg-accent', text: 'text-onAccent' },
  list: { classes: 'h-[30px] min-w-[30px] bg-control', text: 'text-foreground' },
  listSelected: { classes: 'h-[30px] min-w-[30px] bg-accent', text: 'text-onAccent' },
};

/** A disc around a route point's number or icon. */
export default function PointBadge({ variant, children }) {
  const { classes, text } = VARIANTS[variant];
  return (
    <View
      pointerEvents="none"
      collapsable={false}
      className={`items-center justify-center rounded-full px-1 ${classes}`}
    >
      <Text allowFontScaling={false} className={`font-bold text-[14px] ${text}`}>
        {children}
      </Text>
    </View>
  );
}
