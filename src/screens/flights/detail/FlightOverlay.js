import { useNavigation } from '@react-navigation/native';
import ActionSheet from '../../../components/overlays/ActionSheet';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import NameDialog from '../../../components/overlays/NameDialog';
import TransportSheet from '../../../components/TransportSheet';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';
import FlightExportSheet from './FlightExportSheet';

/** The flight being recorded belongs to the recorder: it is named on Stop, and cannot be deleted. */
function FlightMenu({ flight, status, trackActions, onOpen, onClose }) {
  const t = useTranslator();
  const editActions = [
    { icon: 'create-outline', title: t('common.rename'), onPress: () => onOpen('rename') },
    {
      icon: flight.transport,
      iconSet: 'transport',
      title: t('settings.transport'),
      subtitle: t(`settings.transports.${flight.transport}`),
      onPress: () => onOpen('transport'),
    },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => onOpen('delete'),
    },
  ];
  const actions = [
    ...trackActions
      .filter((action) => action.isAvailable)
      .map(({ icon, title, onPress }) => ({ icon, title, onPress })),
    ...(status === 'recording' ? [] : editActions),
  ];
  return <ActionSheet title={flight.name} actions={actions} onClose={onClose} />;
}

function RenameDialog({ flight, onClose }) {
  const t = useTranslator();
  const { flightRepository, messages } = useServices();
  async function renameFlight(name) {
    await flightRepository.renameFlight(flight.id, name);
    messages.showMessage('flights.detail.renamed');
  }
  return (
    <NameDialog
      title={t('flights.detail.renameTitle')}
      initialName={flight.name}
      onSave={renameFlight}
      onClose={onClose}
    />
  );
}

/** A file does not name its transport, and a recording may have started with the wrong setting. */
function FlightTransportSheet({ flight, onClose }) {
  const { flightRepository, messages } = useServices();
  function changeTransport(transport) {
    onClose();
    flightRepository.changeTransport(flight.id, transport).catch(messages.showError);
  }
  return (
    <TransportSheet
      selectedTransport={flight.transport}
      onSelect={changeTransport}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ flight, onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { flightRepository, messages } = useServices();
  async function deleteFlight() {
    await flightRepository.deleteFlight(flight.id);
    messages.showMessage('flights.detail.deleted');
    navigation.goBack();
  }
  return (
    <ConfirmDialog
      title={t('flights.detail.deleteTitle')}
      message={t('flights.detail.deleteMessage', { name: flight.name })}
      onConfirm={deleteFlight}
      onClose={onClose}
    />
  );
}

const OVERLAYS = {
  menu: FlightMenu,
  rename: RenameDialog,
  transport: FlightTransportSheet,
  delete: DeleteDialog,
  export: FlightExportSheet,
};

/** The sheet or dialog called `name`. onOpen receives the name of the next one, or null. */
export default function FlightOverlay({ name, onOpen, ...overlayProps }) {
  const Overlay = OVERLAYS[name];
  return <Overlay {...overlayProps} onOpen={onOpen} onClose={() => onOpen(null)} />;
}
