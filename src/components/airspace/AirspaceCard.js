import { View } from 'react-native';
import { getIcaoClass } from '../../domain/airspace/airspaceClasses';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Tag from '../Tag';
import AirspaceChoice from './AirspaceChoice';
import {
  describeActivation,
  describeLimit,
  describeWrittenLimit,
  getAirspaceName,
  joinDetails,
} from '../../i18n/airspaceText';
import CategoryTag from './CategoryTag';

function LimitColumn({ label, limit, writtenText }) {
  const t = useTranslator();
  const formatter = useFormatter();
  return (
    <View accessible className="flex-1 gap-0.5">
      <AppText variant="label">{label}</AppText>
      <AppText variant="button">{describeLimit(limit, { formatter, t })}</AppText>
      <AppText variant="secondary">{describeWrittenLimit(writtenText, t)}</AppText>
    </View>
  );
}

function DetailLine({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} tone="accent" />
      <AppText variant="secondary" tone="foreground" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** One airspace. `note` is an optional `{ icon, text }` line, and `children` are further rows. */
export default function AirspaceCard({ airspace, note, hasChoice = true, children }) {
  const t = useTranslator();
  const icaoClass = getIcaoClass(airspace.cls);
  const radioText = joinDetails([airspace.frequency, airspace.station]);
  const activationText = describeActivation(airspace, t);
  return (
    <Card>
      <View className="gap-2.5 p-3.5">
        <AppText variant="rowTitle">{getAirspaceName(airspace, t)}</AppText>
        <View className="flex-row flex-wrap gap-1.5">
          <CategoryTag category={airspace.category} />
          {icaoClass !== null && icaoClass !== airspace.category && (
            <CategoryTag category={icaoClass} />
          )}
          {airspace.isIncomplete && <Tag tone="warning" label={t('airspace.incomplete')} />}
        </View>
        <View className="flex-row gap-3">
          <LimitColumn
            label={t('airspace.floor')}
            limit={airspace.floorLimit}
            writtenText={airspace.floor}
          />
          <LimitColumn
            label={t('airspace.ceiling')}
            limit={airspace.ceilingLimit}
            writtenText={airspace.ceiling}
          />
        </View>
        {radioText !== '' && <DetailLine icon="radio-outline" text={radioText} />}
        {activationText && <DetailLine icon="time-outline" text={activationText} />}
        {note && <DetailLine {...note} />}
        {hasChoice && <AirspaceChoice airspace={airspace} />}
      </View>
      {children}
    </Card>
  );
}
