import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getFirstIndex } from '../../domain/task/attempts';
import { useRouteGuidance } from '../../hooks/useRoutes';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import BottomSheet from '../overlays/BottomSheet';
import ConfirmDialog from '../overlays/ConfirmDialog';
import TargetCard from './TargetCard';

/** The in-flight controls of route guidance. */
export default function RouteControlSheet({ onClose }) {
  const routeName = useRouteGuidance(({ activeRoute }) => activeRoute?.name ?? null);
  const isGoTo = useRouteGuidance(({ destination }) => destination !== null);
  if (isGoTo) {
    return <GoToSheet routeName={routeName} onClose={onClose} />;
  }
  if (routeName === null) {
    return <NoRouteSheet onClose={onClose} />;
  }
  return <ActiveRouteSheet routeName={routeName} onClose={onClose} />;
}

function GoToSheet({ routeName, onClose }) {
  const t = useTranslator();
  const { goTo } = useServices();

  function cancelGoTo() {
    onClose();
    goTo.clearDestination();
  }

  return (
    <BottomSheet title={t('routes.guidance.goTo')} hasScrim={false} onClose={onClose}>
      <TargetCard />
      {routeName !== null && (
        <AppText variant="secondary" className="px-1">
          {t('routes.guidance.routePaused', { name: routeName })}
        </AppText>
      )}
      <Button label={t('routes.guidance.cancelGoTo')} variant="secondary" onPress={cancelGoTo} />
    </BottomSheet>
  );
}

function NoRouteSheet({ onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();

  function openRoutes() {
    onClose();
    navigation.navigate('Routes');
  }

  return (
    <BottomSheet title={t('routes.guidance.noRoute')} hasScrim={false} onClose={onClose}>
      <AppText tone="mutedForeground" className="px-1 pb-1">
        {t('routes.guidance.noRouteMessage')}
      </AppText>
      <Button label={t('routes.guidance.chooseRoute')} onPress={openRoutes} />
    </BottomSheet>
  );
}

function ActiveRouteSheet({ routeName, onClose }) {
  const t = useTranslator();
  const { routeGuidance } = useServices();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  async function clearRoute() {
    await routeGuidance.clearRoute();
    onClose();
  }

  return (
    <>
      <BottomSheet
        title={routeName}
        footer={<RouteButtons onClear={() => setIsConfirmingClear(true)} />}
        hasScrim={false}
        onClose={onClose}
      >
        <TargetCard />
      </BottomSheet>
      {isConfirmingClear && (
        <ConfirmDialog
          icon="close-circle-outline"
          title={t('routes.guidance.clearTitle')}
          message={t('routes.guidance.clearMessage')}
          confirmLabel={t('routes.guidance.clearConfirm')}
          onConfirm={clearRoute}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

/** As the sheet's footer, the buttons keep their position when the card's height changes. */
function RouteButtons({ onClear }) {
  const t = useTranslator();
  const { routeGuidance } = useServices();
  const isFinished = useRouteGuidance((state) => state.isFinished);
  const isAtStart = useRouteGuidance(
    ({ targetIndex, race }) => targetIndex === (race ? getFirstIndex(race.course) : 0),
  );
  return (
    <View className="gap-2">
      <ButtonRow>
        <Button
          label={t('routes.guidance.previous')}
          icon="play-skip-back"
          variant="secondary"
          disabled={isAtStart}
          onPress={routeGuidance.selectPreviousPoint}
        />
        <Button
          label={t('routes.guidance.next')}
          icon="play-skip-forward"
          disabled={isFinished}
          onPress={routeGuidance.selectNextPoint}
        />
      </ButtonRow>
      <ButtonRow>
        {isFinished && (
          <Button
            label={t('routes.guidance.restart')}
            variant="text"
            onPress={routeGuidance.restartRoute}
          />
        )}
        <Button label={t('routes.guidance.clear')} variant="text" onPress={onClear} />
      </ButtonRow>
    </View>
  );
}
