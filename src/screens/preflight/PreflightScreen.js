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
import { usePreflightActions } from './usePreflightActions';
import { usePreflightArea } from './usePreflightArea';
import { usePreflightChecks } from './usePreflightChecks';

const STATUS_ORDER = ['problem', 'pending', 'ready'];

export default function PreflightScreen() {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const area = usePreflightArea();
  const actions = usePreflightActions(area);
  const checksByStatus = group(usePreflightChecks(area), (check) => check.status);
  return (
    <>
      <Header title={t('preflight.title')} hasBackButton />
      <ScrollContent>
        <View className={isLandscape ? 'flex-row gap-4' : 'gap-2.5'}>
          <View className={isLandscape ? 'w-[42%]' : 'w-full'}>
            <SummaryCard
              area={area}
              problemCount={checksByStatus.get('problem')?.length ?? 0}
              pendingCount={checksByStatus.get('pending')?.length ?? 0}
            />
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
