import { View } from 'react-native';
import AppText from '../../../components/AppText';
import FaiSectorLayer from '../../../components/xc/FaiSectorLayer';
import { formatLegShares } from '../../../components/xc/formatLegShares';
import { listPlanSectors } from '../../../domain/xc/routePlan';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';
import { formatRouteScore } from './formatRouteScore';
import { useEditedRating } from './useEditedRating';

const TOOLBAR_GAP = 6;

// The readout must stay one line of a phone's width.
const MAX_FONT_SCALE = 1.15;

export const READOUT_HEIGHT = 20;

/** The FAI sectors while a point is placed or dragged. */
export function PlanSectorLayer({ draft, dragStore }) {
  const rating = useEditedRating(draft, dragStore);
  return <FaiSectorLayer sectors={listPlanSectors(rating?.corners ?? [])} />;
}

/** The leg shares and the score while a point is placed or dragged, at the top of the map. */
export function PlanReadout({ draft, dragStore, insets }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const rating = useEditedRating(draft, dragStore);
  if (!rating?.legsM) {
    return null;
  }
  const { top, left, right } = insets;
  return (
    <View
      pointerEvents="none"
      className="absolute items-center"
      style={{ top: top + TOOLBAR_GAP, left, right }}
    >
      <View role="status" className="flex-row gap-3 rounded-full bg-panel px-3 py-1.5">
        <AppText variant="chip" maxFontSizeMultiplier={MAX_FONT_SCALE} style={TABULAR_FIGURES}>
          {`${formatLegShares(rating.legsM, ' · ')}%`}
        </AppText>
        <AppText
          variant="chip"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone="accent"
          numberOfLines={1}
          className="shrink"
          style={TABULAR_FIGURES}
        >
          {formatRouteScore(rating.score, { formatter, t })}
        </AppText>
      </View>
    </View>
  );
}
