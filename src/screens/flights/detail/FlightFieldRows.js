import ListRow from '../../../components/ListRow';
import { isAirTransport } from '../../../config/transportTypes';
import { useTranslator } from '../../../hooks/useSettings';

const FIELDS = [
  { name: 'note', icon: 'create-outline' },
  { name: 'site', icon: 'flag-outline', isForAir: true },
  { name: 'wing', icon: 'pricetag-outline', isForAir: true },
];

/** The flight's note, site and wing. onOpen receives the name of the field to edit. */
export default function FlightFieldRows({ flight, onOpen }) {
  const t = useTranslator();
  const fields = FIELDS.filter(({ isForAir }) => !isForAir || isAirTransport(flight.transport));
  return fields.map(({ name, icon }) => (
    <ListRow
      key={name}
      icon={icon}
      tone="info"
      title={t(`logbook.fields.${name}`)}
      subtitle={flight[name] || t(`logbook.fields.${name}Empty`)}
      onPress={() => onOpen(name)}
    />
  ));
}
