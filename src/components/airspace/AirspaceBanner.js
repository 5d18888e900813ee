import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import Banner from '../Banner';
import { describeWarning } from './describeWarning';

// A pilot who taps OK and takes the brakes again gets the short acknowledgement.
const CHOICE_TIMEOUT_MILLIS = 5000;

function WarningBanner({ airspaceId, level, title, message, otherCount }) {
  const t = useTranslator();
  const { airspaceMonitor, platform } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);

  useEffect(() => {
    if (!isChoosing) {
      return undefined;
    }
    const acknowledgeBriefly = () =>
      airspaceMonitor.acknowledgeWarning({ airspaceId, level }, 'short');
    const cancelTimeout = platform.clock.startTimeout(acknowledgeBriefly, CHOICE_TIMEOUT_MILLIS);
    // The OK also counts if another warning replaces this one first.
    return () => {
      cancelTimeout();
      acknowledgeBriefly();
    };
  }, [isChoosing, airspaceId, level, airspaceMonitor, platform]);

  const durationActions = ['day', 'short'].map((duration) => ({
    label: t(`airspace.warning.mute.${duration}`),
    'aria-label': t(`airspace.warning.muteLabels.${duration}`),
    icon: 'notifications-off-outline',
    onPress: () => airspaceMonitor.acknowledgeWarning({ airspaceId, level }, duration),
  }));
  return (
    <Banner
      tone={level === 'inside' ? 'danger' : 'warning'}
      title={title}
      message={otherCount > 0 ? t('airspace.warning.withOthers', { message, otherCount }) : message}
      actions={
        isChoosing
          ? durationActions
          : [{ label: t('common.ok'), onPress: () => setIsChoosing(true) }]
      }
    />
  );
}

/** The most urgent warning that is not acknowledged. It always shows the live flight, never a replay. */
export default function AirspaceBanner() {
  const t = useTranslator();
  const formatter = useFormatter();
  const bannerProps = useStore(
    useServices().live.store,
    useShallow(({ airspace: { alerts, status } }) =>
      alerts.length === 0
        ? null
        : {
            airspaceId: alerts[0].airspace.id,
            level: alerts[0].level,
            otherCount: alerts.length - 1,
            ...describeWarning(alerts[0], status !== 'noFix', { formatter, t }),
          },
    ),
  );
  // The key keeps a pending choice from applying to another airspace or a higher level.
  return (
    bannerProps && (
      <WarningBanner key={`${bannerProps.airspaceId}/${bannerProps.level}`} {...bannerProps} />
    )
  );
}
