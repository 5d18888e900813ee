import { ScrollView } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../styles/tokens';

/** The `contentContainerStyle` of a screen's list: one centered column of cards. */
export const CONTENT_STYLE = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 4,
  paddingBottom: 24,
  gap: 10,
};

export default function ScrollContent({ children }) {
  return (
    <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
