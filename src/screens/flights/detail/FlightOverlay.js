import { useNavigation } from '@react-navigation/native';
import ActionSheet from '../../../components/overlays/ActionSheet';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import NameDialog from '../../../components/overlays/NameDialog';
import TransportSheet from '../../../components/TransportSheet';
import { useServices } from '../../../context/ServicesContext';
import { useUntrimmedPoints } from '../../../hooks/useFlights';
import { useTranslator } from '../../../hooks/useSettings';
import FlightExportSheet from './FlightExportSheet';
import { NoteDialog, SiteDialog, WingDialog } from './FlightTextDialogs';
import LegSheet from './LegSheet';
import TrimSheet from './TrimSheet';

/** The flight being recorded belongs to the recorder: it is named on Stop, and cannot be deleted. */
function FlightMenu({ flight, status, trackActions, onOpen, onClose }) {
  const t = useTranslator();
  const { flightEditor, messages } = useServices();
  const editActions = [
    { icon: 'create-outline', title: t('common.rename'), onPress: () => onOpen('rename') },
    status === 'finished' &&
      flight.pointCount > 2 && {
        icon: 'cut-outline',
        title: t('logbook.trim.title'),
        onPress: () => onOpen('trim'),
      },
    flight.legEditsJson !== '[]' && {
      icon: 'arrow-undo-outline',
      title: t('logbook.legs.reset'),
      onPress: () => flightEditor.resetLegKinds(flight.id).catch(messages.showError),
    },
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
    ...(status === 'recording' ? [] : editActions.filter(Boolean)),
  ];
  return <ActionSheet title={flight.name} actions={actions} onClose={onClose} />;
}

function RenameDialog({ flight, onClose }) {
  const t = useTranslator();
  const { flightEditor, messages } = useServices();
  async function renameFlight(name) {
    await flightEditor.renameFlight(flight.id, name);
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
  const { flightEditor, messages } = useServices();
  function changeTransport(transport) {
    onClose();
    flightEditor.changeTransport(flight.id, transport).catch(messages.showError);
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
  const { flightEditor, messages } = useServices();
  async function deleteFlight() {
    await flightEditor.deleteFlight(flight.id);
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

/** The detail has loaded the points already, or else shows why it cannot. */
function FlightTrimSheet(props) {
  const points = useUntrimmedPoints(props.flight).data;
  return points?.length > 0 && <TrimSheet {...props} points={points} />;
}

const OVERLAYS = {
  menu: FlightMenu,
  rename: RenameDialog,
  transport: FlightTransportSheet,
  delete: DeleteDialog,
  export: FlightExportSheet,
  leg: LegSheet,
  trim: FlightTrimSheet,
  site: SiteDialog,
  wing: WingDialog,
  note: NoteDialog,
};

/** The sheet or dialog called `name`. Its onOpen receives the name of the next one. */
export default function FlightOverlay({ name, ...overlayProps }) {
  const Overlay = OVERLAYS[name];
  return <Overlay {...overlayProps} />;
}
