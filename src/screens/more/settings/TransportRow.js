import { useState } from 'react';
import ListRow from '../../../components/ListRow';
import TransportSheet from '../../../components/TransportSheet';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

export default function TransportRow() {
  const t = useTranslator();
  const { settings } = useServices();
  const selectedTransport = useSetting('transport');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTransport(transport) {
    setIsSheetOpen(false);
    settings.updateSettings({ transport });
  }

  return (
    <>
      <ListRow
        icon={selectedTransport}
        iconSet="transport"
        title={t('settings.transport')}
        subtitle={t(`settings.transports.${selectedTransport}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TransportSheet
          selectedTransport={selectedTransport}
          hint={t('settings.surfaceTransportHint')}
          onSelect={selectTransport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
