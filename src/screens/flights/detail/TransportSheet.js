import Icon from '../../../components/Icon';
import ActionSheet from '../../../components/overlays/ActionSheet';
import { TRANSPORT_TYPES } from '../../../config/transportTypes';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';

/** A file does not name its transport, and a recording may have started with the wrong setting. */
export default function TransportSheet({ flight, onClose }) {
  const t = useTranslator();
  const { flightRepository, messages } = useServices();
  const actions = Object.entries(TRANSPORT_TYPES).map(([transport, { icon }]) => ({
    icon,
    iconSet: 'material',
    title: t(`settings.transports.${transport}`),
    role: 'radio',
    'aria-checked': transport === flight.transport,
    trailing: transport === flight.transport ? <Icon name="checkmark" tone="accent" /> : null,
    onPress: () => flightRepository.changeTransport(flight.id, transport).catch(messages.showError),
  }));
  return <ActionSheet title={t('flights.detail.transport')} actions={actions} onClose={onClose} />;
}
