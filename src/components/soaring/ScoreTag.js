import { useState } from 'react';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppPressable from '../AppPressable';
import Tag from '../Tag';
import ScoreSheet from './ScoreSheet';

/** The XC score of an analyzed flight. A tap shows how it was calculated. */
export default function ScoreTag({ analysis }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!analysis?.xcType) {
    return null;
  }
  const label = t('soaring.score.tag', {
    type: t(`soaring.xcTypes.${analysis.xcType}`),
    points: formatter.formatNumber(analysis.xcScore, 1),
  });
  return (
    <>
      {/* The padding makes the touch target 44 pt high, and the margin keeps it out of the layout. */}
      <AppPressable
        role="button"
        className="-my-2.5 min-h-[44px] shrink justify-center py-2.5 active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <Tag label={label} />
      </AppPressable>
      {isSheetOpen && <ScoreSheet analysis={analysis} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
