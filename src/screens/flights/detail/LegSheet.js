import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SectionLabel from '../../../components/SectionLabel';
import SelectionMark from '../../../components/SelectionMark';
import { useServices } from '../../../context/ServicesContext';
import { LEG_KINDS } from '../../../domain/legs/legList';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import { describeLeg } from './LegRows';
import { getLegStyle } from './legStyles';

/** Corrects what the pilot was doing in one leg. */
export default function LegSheet({ flight, leg, onOpenPlayer, onClose }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { flightEditor, messages } = useServices();
  const kindMutation = useMutation({
    mutationFn: (kind) => flightEditor.changeLegKind(flight.id, leg, kind),
    onSuccess: () => messages.showMessage('logbook.legs.changed'),
  });

  function selectKind(kind) {
    if (kind === leg.kind) {
      onClose();
    } else {
      kindMutation.mutate(kind, { onSuccess: onClose });
    }
  }

  function playLeg() {
    onClose();
    onOpenPlayer(leg.startTime);
  }

  return (
    <BottomSheet
      title={t(`logbook.legs.kinds.${leg.kind}`)}
      footer={<Button icon="play" label={t('logbook.legs.play')} onPress={playLeg} />}
      onClose={onClose}
    >
      <AppText tone="mutedForeground" className="px-1">
        {describeLeg(leg, t, formatter)}
      </AppText>
      <SectionLabel>{t('logbook.legs.question')}</SectionLabel>
      <View role="radiogroup" aria-label={t('logbook.legs.question')}>
        <Card>
          {LEG_KINDS.map((kind) => (
            <ListRow
              key={kind}
              {...getLegStyle(kind, flight.transport)}
              role="radio"
              aria-checked={kind === leg.kind}
              title={t(`logbook.legs.kinds.${kind}`)}
              subtitle={kind === 'flight' && t('logbook.legs.flightHint')}
              disabled={kindMutation.isPending}
              trailing={
                kindMutation.isPending && kind === kindMutation.variables ? (
                  <ActivityIndicator color={COLORS.accent} />
                ) : (
                  <SelectionMark isSelected={kind === leg.kind} />
                )
              }
              onPress={() => selectKind(kind)}
            />
          ))}
        </Card>
      </View>
    </BottomSheet>
  );
}
