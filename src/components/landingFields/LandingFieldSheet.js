import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { findLaunch } from '../../domain/live/findLaunch';
import { evaluateField, sortByMargin } from '../../domain/live/landingFieldStep';
import { useLiveState } from '../../hooks/useLiveState';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import BottomSheet from '../overlays/BottomSheet';
import AddLandingsButton from './AddLandingsButton';
import LandingFieldRow from './LandingFieldRow';

const LAUNCH_ID = 'launch';

function listFields(state, t) {
  const { glide, landingFields } = state;
  const takeoff = findLaunch(state);
  if (takeoff === null || glide.origin === null) {
    return landingFields.fields;
  }
  const { lat, lon, gpsAltM } = takeoff;
  const launch = {
    id: LAUNCH_ID,
    name: t('landingFields.list.launch'),
    lat,
    lon,
    elevationM: gpsAltM,
  };
  return sortByMargin([...landingFields.fields, evaluateField(glide, launch)]);
}

/** The order is fixed while the list is shown, so that no row moves during a tap. */
function LandingFieldList({ onClose }) {
  const t = useTranslator();
  const { live, goTo, messages } = useServices();
  const [fields] = useState(() => listFields(live.store.getState(), t));

  function startGoTo({ id, name, lat, lon, elevationM }) {
    const bookmarkId = id === LAUNCH_ID ? null : id;
    goTo.setDestination({ name, lat, lon, altM: elevationM, bookmarkId });
    messages.showMessage('bookmarks.goToStarted', { name });
    onClose();
  }

  return (
    fields.length > 0 && (
      <Card>
        {fields.map((field) => (
          <LandingFieldRow key={field.id} field={field} onGoTo={startGoTo} />
        ))}
      </Card>
    )
  );
}

/** The fields around the pilot and today's launch, by margin. */
export default function LandingFieldSheet({ onClose }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  const hasOrigin = useLiveState(({ glide }) => glide.origin !== null);
  const hasFields = useLiveState(({ landingFields }) => landingFields.fields.length > 0);
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);

  function importWaypoints() {
    onClose();
    fileImport.pickAndImportFile('bookmarks');
  }

  return (
    <BottomSheet title={t('landingFields.list.title')} hasScrim={false} onClose={onClose}>
      <LandingFieldList key={`${hasOrigin}-${hasFields}`} onClose={onClose} />
      {!hasFields && (
        <AppText tone="mutedForeground" className="px-1">
          {t(hasOrigin ? 'landingFields.list.empty' : 'landingFields.list.noFix')}
        </AppText>
      )}
      {hasOrigin && !hasFields && (
        <>
          <AddLandingsButton variant="secondary" />
          {!isInFlight && (
            <Button
              variant="text"
              label={t('landingFields.list.importFile')}
              onPress={importWaypoints}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
