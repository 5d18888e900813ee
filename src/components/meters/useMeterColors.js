import { useSetting } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';

const DARK_COLORS = {
  background: COLORS.panel,
  foreground: COLORS.foreground,
  muted: COLORS.mutedForeground,
  control: COLORS.control,
};
const SUNLIGHT_COLORS = {
  background: COLORS.white,
  foreground: COLORS.black,
  muted: COLORS.sunlightMutedForeground,
  control: COLORS.sunlightControl,
};

export function useMeterColors() {
  return useSetting('sunlightMeters') ? SUNLIGHT_COLORS : DARK_COLORS;
}
