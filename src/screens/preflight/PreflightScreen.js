import { group } from 'd3-array';
import { Fragment } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Header from '../../components/Header';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';
import CheckRow from './CheckRow';
import SummaryCard from './SummaryCard';
import TodayAirspaceRow from './TodayAirspaceRow';
import { usePreflightActions } from './usePreflightActions';
import { usePreflightAreas } from './usePreflightAreas';
import { usePreflightChecks } from './usePreflightChecks';

const STATUS_ORDER = ['problem', 'pending', 'note', 'ready'];

export default function PreflightScreen() {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const areas = usePreflightAreas();
  const actions = usePreflightActions(areas);
  const checksByStatus = group(usePreflightChecks(areas), (check) => check.status);
  return (
    <>
      <Header title={t('preflight.title')} hasBackButton />
      <ScrollContent>
        <View className={isLandscape ? 'flex-row gap-4' : 'gap-2.5'}>
          <View className={isLandscape ? 'w-[42%] gap-2.5' : 'w-full gap-2.5'}>
            <SummaryCard
              area={areas.area}
              problemCount={checksByStatus.get('problem')?.length ?? 0}
              pendingCount={checksByStatus.get('pending')?.length ?? 0}
            />
            <TodayAirspaceRow />
          </View>
          <View className={isLandscape ? 'flex-1 gap-2.5' : 'gap-2.5'}>
            {STATUS_ORDER.filter((status) => checksByStatus.has(status)).map((status) => (
              <Fragment key={status}>
                <SectionLabel>{t(`preflight.sections.${status}`)}</SectionLabel>
                <Card>
                  {checksByStatus.get(status).map((check) => (
                    <CheckRow key={check.id} check={check} onRunAction={actions[check.action]} />
                  ))}
                </Card>
              </Fragment>
            ))}
          </View>
        </View>
      </ScrollContent>
    </>
  );
}
