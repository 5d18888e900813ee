import { View } from 'react-native';
import { FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import MeterValue from './MeterValue';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const GAP = 12;
const FOOTER_HEIGHT = 18;
const MIN_FOOTER_FONT_SIZE = 9;
const MAX_FOOTER_FONT_SIZE = 13;
const FOOTER_STYLE = { fontFamily: FONTS.semibold };
const MAX_WORD_HEIGHT = 40;

// Beside the countdown. Two labelled figures share the width equally.
const SIDE_FRACTION = 0.36;

// A lower meter gives the footer's line to labelled figures.
const MIN_HEIGHT_WITH_FOOTER = 84;

/** The start's countdown, and after the start the glide to ESS and goal; see `describeRace`. */
export default function RaceMeter({
  label,
  width,
  height,
  title = label,
  caption,
  footer,
  ...values
}) {
  const colors = useMeterColors();
  const { mainLabel, mainValue, mainUnit, mainTone, sideLabel, sideValue, sideUnit, sideTone } =
    values;
  const parts = [
    title,
    caption,
    mainLabel,
    mainValue,
    mainUnit,
    sideLabel,
    sideValue,
    sideUnit,
    footer,
  ];

  function renderContent(content) {
    const hasFooter = Boolean(footer) && (!mainLabel || content.height >= MIN_HEIGHT_WITH_FOOTER);
    const rowHeight = content.height - LABEL_HEIGHT - (hasFooter ? FOOTER_HEIGHT : 0);
    const sideFraction = mainLabel ? 0.5 : SIDE_FRACTION;
    const sideWidth = sideLabel ? (content.width - GAP) * sideFraction : -GAP;
    const fittingFontSize = content.width / estimateTextWidth(footer || ' ');
    return (
      <>
        <MeterLabel label={title} caption={caption} width={content.width} />
        <View className="flex-row items-end" style={{ height: rowHeight, gap: GAP }}>
          <Figure
            label={mainLabel}
            value={mainValue}
            unit={mainUnit}
            tone={mainTone}
            width={content.width - sideWidth - GAP}
            height={rowHeight}
          />
          {Boolean(sideLabel) && (
            <Figure
              label={sideLabel}
              value={sideValue}
              unit={sideUnit}
              tone={sideTone}
              width={sideWidth}
              height={rowHeight}
            />
          )}
        </View>
        {hasFooter && (
          <View style={{ height: FOOTER_HEIGHT }}>
            <MeterText
              fontSize={clampNumber(fittingFontSize, MIN_FOOTER_FONT_SIZE, MAX_FOOTER_FONT_SIZE)}
              color={colors.muted}
              style={FOOTER_STYLE}
            >
              {footer}
            </MeterText>
          </View>
        )}
      </>
    );
  }

  return (
    <MeterFrame
      description={`${label}: ${parts.filter(Boolean).join(', ')}`}
      width={width}
      height={height}
    >
      {renderContent}
    </MeterFrame>
  );
}

function Figure({ label, value, unit, tone, width, height }) {
  const colors = useMeterColors();
  const freeHeight = height - (label ? LABEL_HEIGHT : 0);
  const valueHeight = /\d/.test(value) ? freeHeight : Math.min(freeHeight, MAX_WORD_HEIGHT);
  return (
    <View className="justify-center" style={{ width, height }}>
      {Boolean(label) && <MeterLabel label={label} width={width} />}
      <View className="justify-end" style={{ height: valueHeight }}>
        <MeterValue
          value={value}
          unit={unit}
          color={colors[tone]}
          width={width}
          height={valueHeight}
        />
      </View>
    </View>
  );
}
