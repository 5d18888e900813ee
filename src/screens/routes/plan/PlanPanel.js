import { sum } from 'd3-array';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import StatGrid from '../../../components/StatGrid';
import { formatLegShares } from '../../../components/xc/formatLegShares';
import { MILLIS_PER_SECOND } from '../../../config/units';
import { useServices } from '../../../context/ServicesContext';
import { calculatePathLength } from '../../../domain/geo/sphere';
import { findLatestLaunch, rateRoute } from '../../../domain/xc/routePlan';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PlanDialog from './PlanDialog';
import RouteProfile from './RouteProfile';
import { useRoutePace } from './useRoutePace';
import { useRouteProfile } from './useRouteProfile';

function usePlanStats(points, { paceMs, isOwn }) {
  const t = useTranslator();
  const { formatDuration, formatSpeed, formatTime } = useFormatter();
  const { clock } = useServices().platform;
  const { legsM } = useMemo(() => rateRoute(points), [points]);
  const durationMillis = (calculatePathLength(points) / paceMs) * MILLIS_PER_SECOND;
  const launch = findLatestLaunch(points, durationMillis, clock.getTime());
  return [
    legsM && { label: t('xc.plan.legs'), value: formatLegShares(legsM, '·') },
    {
      label: isOwn ? t('xc.plan.ownPace') : t('xc.plan.pace', { speed: formatSpeed(paceMs).text }),
      ...formatDuration(durationMillis),
    },
    {
      label: t('xc.plan.launchBy'),
      ...(launch?.fitsDaylight === false
        ? { value: '', unit: t('xc.plan.tooLong') }
        : { value: formatTime(launch?.launchTime) }),
    },
  ].filter(Boolean);
}

function describeReach({ profile, altitudeM, gaps }, { formatter, t }) {
  const altitude = formatter.formatAltitude(altitudeM).text;
  if (profile === null || gaps === null) {
    return { text: t('xc.plan.altitude', { altitude }) };
  }
  const distance = formatter.formatDistance(sum(gaps, (gap) => gap.endM - gap.startM)).text;
  const text = t(gaps.length > 0 ? 'xc.plan.fieldGaps' : 'xc.plan.fieldsInReach', {
    altitude,
    distance,
  });
  if (profile.samples.some(({ elevationM }) => elevationM === null)) {
    return { text: `${text}. ${t('xc.plan.missingTerrain')}`, tone: 'warning' };
  }
  return { text, tone: gaps.length > 0 ? 'warning' : 'success' };
}

/** The leg shares, duration, latest launch and profile of a route. A tap edits the pace and altitude. */
export default function PlanPanel({ points: currentPoints, height }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const points = useDeferredValue(currentPoints);
  const pace = useRoutePace();
  const routeProfile = useRouteProfile(points);
  const stats = usePlanStats(points, pace);
  const reach = describeReach(routeProfile, { formatter, t });
  return (
    <View className="shrink grow" style={{ height }}>
      <ScrollView>
        <AppPressable
          role="button"
          accessibilityHint={t('xc.plan.settings')}
          className="gap-1.5 px-5 pt-1 active:opacity-70"
          onPress={() => setIsDialogOpen(true)}
        >
          <StatGrid stats={stats} isSpread />
          <RouteProfile points={points} {...routeProfile} />
          <View className="flex-row items-center gap-2">
            <AppText variant="chip" tone={reach.tone ?? 'mutedForeground'} className="flex-1">
              {reach.text}
            </AppText>
            <Icon name="options-outline" size={22} tone="accent" />
          </View>
        </AppPressable>
      </ScrollView>
      {isDialogOpen && (
        <PlanDialog
          pace={pace}
          typedAltitudeM={routeProfile.typedAltitudeM}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
