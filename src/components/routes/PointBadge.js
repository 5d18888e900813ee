import { Text, View } from 'react-native';

const VARIANTS = {
  map: { classes: 'h-[30px] min-w-[30px] border-2 border-white bg-routeLine', text: 'text-white' },
  mapSelected: { classes: 'h-9 min-w-9 border-2 border-white bg-accent', text: 'text-onAccent' },
  list: { classes: 'h-[30px] min-w-[30px] bg-control', text: 'text-foreground' },
  listSelected: { classes: 'h-[30px] min-w-[30px] bg-accent', text: 'text-onAccent' },
  listStart: { classes: 'h-[30px] min-w-[30px] bg-warning', text: 'text-onAccent' },
  listGoal: { classes: 'h-[30px] min-w-[30px] bg-success', text: 'text-onAccent' },
};

const KIND_VARIANTS = { start: 'listStart', goal: 'listGoal' };

/** Returns the variant for a task's point of `kind` in a list. */
export function getKindVariant(kind) {
  return KIND_VARIANTS[kind] ?? 'list';
}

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
