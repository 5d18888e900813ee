import { createContext, useContext } from 'react';
import { useSetting } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';

const DARK_COLORS = {
  background: COLORS.panel,
  foreground: COLORS.foreground,
  muted: COLORS.mutedForeground,
  control: COLORS.control,
  accent: COLORS.accent,
  terrain: COLORS.terrain,
  success: COLORS.success,
  warning: COLORS.warning,
  danger: COLORS.danger,
};
const SUNLIGHT_COLORS = {
  background: COLORS.white,
  foreground: COLORS.black,
  muted: COLORS.sunlightMutedForeground,
  control: COLORS.sunlightControl,
  accent: COLORS.black,
  terrain: COLORS.sunlightControl,
  success: COLORS.sunlightSuccess,
  warning: COLORS.sunlightWarning,
  danger: COLORS.sunlightDanger,
};

/** For meters on a dark sheet, where the panel color would hide their outline. */
export const CARD_COLORS = { ...DARK_COLORS, background: COLORS.card };

/** Colors that replace those of the "Sunlight meters" setting. */
export const MeterColorsContext = createContext(null);

export function useMeterColors() {
  const settingColors = useSetting('sunlightMeters') ? SUNLIGHT_COLORS : DARK_COLORS;
  return useContext(MeterColorsContext) ?? settingColors;
}
