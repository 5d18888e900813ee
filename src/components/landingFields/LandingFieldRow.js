import { View } from 'react-native';
import { evaluateField } from '../../domain/live/landingFieldStep';
import { useLiveState } from '../../hooks/useLiveState';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../styles/tokens';
import AppText from '../AppText';
import Button from '../Button';
import { describeArrival } from '../meters/describeArrival';

function selectRowValues({ glide, landingFields }, field, { formatter, t }) {
  const current =
    landingFields.fields.find(({ id }) => id === field.id) ??
    (glide.origin && evaluateField(glide, field));
  const arrival = current?.arrival ?? null;
  const { label, text, tone } = describeArrival(arrival, { formatter, t });
  return {
    way:
      current &&
      `${formatter.formatDistance(current.distanceM).text} · ${formatter.formatBearing(current.bearingDeg)}`,
    label: current && arrival === null ? t('landingFields.list.noElevation') : label,
    text,
    tone,
  };
}

/** A field's live arrival height and its Go to button. */
export default function LandingFieldRow({ field, onGoTo }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { way, label, text, tone } = useLiveState((state) =>
    selectRowValues(state, field, { formatter, t }),
  );
  return (
    <View className="min-h-[68px] flex-row items-center gap-2.5 py-2 pl-3.5 pr-2">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="rowTitle" numberOfLines={2} className="shrink">
            {field.name}
          </AppText>
          <AppText variant="heading" tone={tone} className="ml-auto" style={TABULAR_FIGURES}>
            {text}
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="secondary">{way}</AppText>
          <AppText variant="label" className="ml-auto">
            {label}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('glide.lastExit.goTo')}
        aria-label={t('landingFields.list.goTo', { name: field.name })}
        onPress={() => onGoTo(field)}
      />
    </View>
  );
}
