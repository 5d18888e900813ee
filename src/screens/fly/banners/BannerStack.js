import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import AirspaceBanner from '../../../components/airspace/AirspaceBanner';
import AppPressable from '../../../components/AppPressable';
import FinishFlightDialog from '../../../components/FinishFlightDialog';
import Icon from '../../../components/Icon';
import BottomSheet from '../../../components/overlays/BottomSheet';
import PartBoundary from '../../../components/PartBoundary';
import { useReadings } from '../../../hooks/useReadings';
import { useSetting, useTranslator } from '../../../hooks/useSettings';
import Chip from '../controls/Chip';
import { useRecordingStart } from '../recording/useRecordingStart';
import { useRecordingStop } from '../recording/useRecordingStop';
import GestureHint from './GestureHint';
import NoticeBanner from './NoticeBanner';
import { useNotices } from './useNotices';

// With its message and a row of buttons.
const FULL_BANNER_HEIGHT = 112;

/** Identifies the airspace warning that AirspaceBanner shows, or returns null without one. */
function selectWarningKey({ airspace }) {
  const [alert] = airspace.alerts;
  return alert ? `${alert.airspace.id}/${alert.level}` : null;
}

/**
 * Shows the one or two banners that fit in `rect`, most urgent first, and a button for the others. The airspace
 * warning is first, and is the only one that works in the editor, the ruler and the touch lock.
 */
export default function BannerStack({ rect, mode }) {
  const { requestRecording, batteryDialog } = useRecordingStart();
  const { requestStop, nameDialog } = useRecordingStop();
  const [finishingFlightId, setFinishingFlightId] = useState(null);
  const notices = useNotices({
    requestRecording,
    requestStop,
    requestFinish: setFinishingFlightId,
  });
  const warningKey = useReadings(selectWarningKey);
  const hasWarning = useIsFocused() && warningKey !== null;
  const isHintDismissed = useSetting('gestureHintDismissed');
  const bannerCount = rect.height >= 2 * FULL_BANNER_HEIGHT ? 2 : 1;
  const noticeCount = hasWarning ? bannerCount - 1 : bannerCount;
  const showsNotices = (mode === 'normal' || mode === 'locked') && notices.length > 0;
  const showsHint = mode === 'normal' && !isHintDismissed && !hasWarning && !showsNotices;

  const stack = (
    <View
      pointerEvents="box-none"
      className="absolute gap-1.5"
      style={{ left: rect.x, top: rect.y, width: rect.width }}
    >
      <PartBoundary>{hasWarning && <AirspaceBanner />}</PartBoundary>
      {showsNotices && (
        <View pointerEvents={mode === 'locked' ? 'box-only' : 'box-none'} className="gap-1.5">
          {notices.slice(0, noticeCount).map((notice) => (
            <NoticeBanner
              key={notice.name}
              {...notice}
              hasMessage={rect.height >= FULL_BANNER_HEIGHT}
            />
          ))}
          {notices.length > noticeCount && <MoreNotices notices={notices.slice(noticeCount)} />}
        </View>
      )}
      {showsHint && <GestureHint />}
    </View>
  );
  return (
    <>
      {/* A new portal for each warning places it above any sheet or dialog that is open. */}
      {hasWarning ? <Portal key={warningKey}>{stack}</Portal> : stack}
      {batteryDialog}
      {nameDialog}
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
        className="h-[52px] self-end active:opacity-70"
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
