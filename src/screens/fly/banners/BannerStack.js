import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AirspaceBanner from '../../../components/airspace/AirspaceBanner';
import AppPressable from '../../../components/AppPressable';
import FinishFlightDialog from '../../../components/FinishFlightDialog';
import Icon from '../../../components/Icon';
import BottomSheet from '../../../components/overlays/BottomSheet';
import PartBoundary from '../../../components/PartBoundary';
import { FULL_BANNER_HEIGHT } from '../../../domain/layout/flyFrame';
import { getBottom } from '../../../domain/layout/rects';
import { useReadings } from '../../../hooks/useReadings';
import { useSetting, useTranslator } from '../../../hooks/useSettings';
import Chip from '../controls/Chip';
import { getRectStyle } from '../rectStyle';
import GestureHint from './GestureHint';
import NoticeBanner from './NoticeBanner';
import { useNotices } from './useNotices';

/**
 * Shows the one or two banners that fit in `rect`, most urgent first, and a button for the others.
 * Taller ones grow upwards, away from the position. Under the touch lock only the airspace warning works.
 */
export default function BannerStack({ rect, mode, recording }) {
  const [finishingFlightId, setFinishingFlightId] = useState(null);
  const notices = useNotices({
    ...recording,
    requestFinish: setFinishingFlightId,
  });
  const hasAlert = useReadings(({ airspace }) => airspace.alerts.length > 0);
  const hasWarning = useIsFocused() && hasAlert;
  const isHintDismissed = useSetting('gestureHintDismissed');
  const isInFlight = useReadings(({ phase }) => phase.isInFlight);
  const bannerCount = rect.height >= 2 * FULL_BANNER_HEIGHT ? 2 : 1;
  const noticeCount = hasWarning ? bannerCount - 1 : bannerCount;
  const isLocked = mode === 'locked';
  const showsHint =
    mode === 'normal' && !isHintDismissed && !isInFlight && !hasWarning && notices.length === 0;

  const stack = (
    <View
      pointerEvents="box-none"
      className="justify-end"
      style={getRectStyle({ ...rect, y: 0, height: getBottom(rect) })}
    >
      <View pointerEvents="box-none" style={{ minHeight: rect.height }}>
        <View pointerEvents="box-none" className="gap-1.5">
          <PartBoundary>{hasWarning && <AirspaceBanner />}</PartBoundary>
          {notices.slice(0, noticeCount).map((notice) => (
            <View key={notice.name} pointerEvents={isLocked ? 'box-only' : 'box-none'}>
              <NoticeBanner {...notice} hasMessage={rect.height >= FULL_BANNER_HEIGHT} />
            </View>
          ))}
          {showsHint && <GestureHint />}
          {notices.length > noticeCount && (
            <View
              pointerEvents={isLocked ? 'box-only' : 'box-none'}
              className="absolute top-full pt-1.5"
            >
              <MoreNotices notices={notices.slice(noticeCount)} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
  return (
    <>
      {stack}
      {finishingFlightId && (
        <FinishFlightDialog
          flightId={finishingFlightId}
          onClose={() => setFinishingFlightId(null)}
        />
      )}
    </>
  );
}

function MoreNotices({ notices }) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function addSheetClosing(action) {
    return {
      ...action,
      onPress() {
        setIsOpen(false);
        action.onPress();
      },
    };
  }

  return (
    <>
      <AppPressable
        role="button"
        aria-label={t('fly.moreNotices', { count: notices.length })}
        className="h-[52px] active:opacity-70"
        onPress={() => setIsOpen(true)}
      >
        <Chip text={`+${notices.length}`}>
          <Icon name="warning" size={16} tone="warning" />
        </Chip>
      </AppPressable>
      {isOpen && (
        <BottomSheet title={t('fly.notices')} hasScrim={false} onClose={() => setIsOpen(false)}>
          {notices.map(({ actions, ...notice }) => (
            <NoticeBanner key={notice.name} {...notice} actions={actions?.map(addSheetClosing)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
