import { View } from 'react-native';
import { FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterText, { LINE_HEIGHT_EM } from './MeterText';
import MeterValue from './MeterValue';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const GAP = 12;
const FOOTER_HEIGHT = 18;
const MIN_FONT_SIZE = 9;
const MAX_FONT_SIZE = 13;
const FOOTER_STYLE = { fontFamily: FONTS.semibold };
const MAX_WORD_HEIGHT = 40;

// Keeps a value, which its width limits, next to its label in a tall meter.
const MAX_HEIGHT_PER_WIDTH = 0.5;

// Beside the countdown. Two labelled figures share the width equally.
const SIDE_FRACTION = 0.36;

/** The start's countdown, and after the start the glide to ESS and goal; see `describeRace`. */
export default function RaceMeter({ label, width, height, hasTask, caption, footer, ...values }) {
  const title = hasTask ? values.title : label;
  const { mainLabel, mainDetail, mainValue, mainUnit, mainTone } = values;
  const { sideLabel, sideDetail, sideValue, sideUnit, sideTone } = values;
  const texts = [
    title,
    caption,
    mainLabel,
    mainDetail,
    mainValue,
    mainUnit,
    sideLabel,
    sideDetail,
    sideValue,
    sideUnit,
    footer,
  ];

  function renderContent(content) {
    const rowHeight = content.height - (title ? LABEL_HEIGHT : 0) - (footer ? FOOTER_HEIGHT : 0);
    const sideWidth = (content.width - GAP) * (mainLabel ? 0.5 : SIDE_FRACTION);
    const mainWidth = sideLabel ? content.width - GAP - sideWidth : content.width;
    return (
      <>
        {Boolean(title) && <MeterLabel label={title} caption={caption} width={content.width} />}
        <View className="flex-row" style={{ gap: GAP }}>
          <Figure
            label={mainLabel}
            detail={mainDetail}
            value={mainValue}
            unit={mainUnit}
            tone={mainTone}
            width={mainWidth}
            height={rowHeight}
          />
          {Boolean(sideLabel) && (
            <Figure
              label={sideLabel}
              detail={sideDetail}
              value={sideValue}
              unit={sideUnit}
              tone={sideTone}
              width={sideWidth}
              height={rowHeight}
            />
          )}
        </View>
        {Boolean(footer) && (
          <TextLine
            text={footer}
            width={content.width}
            height={FOOTER_HEIGHT}
            style={FOOTER_STYLE}
          />
        )}
      </>
    );
  }

  return (
    <MeterFrame
      description={`${label}: ${texts.filter(Boolean).join(', ')}`}
      width={width}
      height={height}
    >
      {renderContent}
    </MeterFrame>
  );
}

/** Unlike a MeterLabel it keeps the case, because the text has units. */
function TextLine({ text, width, height, style }) {
  const colors = useMeterColors();
  const fittingFontSize = Math.min(width / estimateTextWidth(text), height / LINE_HEIGHT_EM);
  const fontSize = clampNumber(fittingFontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
  return (
    <View style={{ height }}>
      <MeterText fontSize={fontSize} color={colors.muted} style={style}>
        {text}
      </MeterText>
    </View>
  );
}

function FigureLabel({ label, detail, width }) {
  return detail ? (
    <TextLine text={`${label.toUpperCase()} · ${detail}`} width={width} height={LABEL_HEIGHT} />
  ) : (
    <MeterLabel label={label} width={width} />
  );
}

function Figure({ label, detail, value, unit, tone, width, height }) {
  const colors = useMeterColors();
  const freeHeight = height - (label ? LABEL_HEIGHT : 0);
  const maxHeight = /\d/.test(value) ? width * MAX_HEIGHT_PER_WIDTH : MAX_WORD_HEIGHT;
  const valueHeight = Math.min(freeHeight, maxHeight);
  return (
    <View className="justify-center" style={{ width, height }}>
      {Boolean(label) && <FigureLabel label={label} detail={detail} width={width} />}
      <MeterValue
        value={value}
        unit={unit}
        color={colors[tone]}
        width={width}
        height={valueHeight}
      />
    </View>
  );
}
