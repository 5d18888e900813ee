import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { TABULAR_FIGURES } from '../../../styles/tokens';

/** A status pill on the map: an icon as `children`, then `text`. A screen reader says `label`. */
export default function Chip({ text, label = text, children }) {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="h-7 flex-row items-center gap-1.5 rounded-full bg-panel px-2.5"
    >
      {children}
      {text !== undefined && (
        <AppText variant="chip" allowFontScaling={false} numberOfLines={1} style={TABULAR_FIGURES}>
          {text}
        </AppText>
      )}
    </View>
  );
}
