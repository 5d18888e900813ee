import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Icon from '../../components/Icon';
import { findRefusal, fitSelection } from '../../domain/tiles/regionPlan';
import { formatZoomRange } from '../../domain/tiles/zoomLevels';
import { useIsConnected } from '../../hooks/useRegions';
import { useTranslator } from '../../hooks/useSettings';

const SIZE_REFUSALS = ['tooLarge', 'storageShort'];

/** The Download button, with the reason why it is disabled and the highest zoom that would fit. */
export default function SelectionFooter({ source, plan, freeBytes, onChangeZooms, onDownload }) {
  const t = useTranslator();
  const isConnected = useIsConnected();
  const [minHeight, setMinHeight] = useState(0);
  const refusal = findRefusal(plan, { freeBytes, isConnected });
  const fittingSelection = SIZE_REFUSALS.includes(refusal) && fitSelection(source, plan, freeBytes);

  // The footer never shrinks. Its height resizes the map, whose new area could undo the notice.
  return (
    <View
      className="justify-end gap-2.5"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {refusal !== null && (
        <Notice
          tone={refusal === 'offline' ? 'warning' : 'danger'}
          text={t(`maps.refusals.${refusal}`)}
        />
      )}
      {refusal === null && plan.terrainZoom === null && (
        <Notice tone="warning" text={t('maps.selection.noTerrain')} />
      )}
      <ButtonRow>
        {fittingSelection && (
          <Button
            variant="secondary"
            label={t('maps.selection.useZoom', { zooms: formatZoomRange(fittingSelection) })}
            onPress={() => onChangeZooms(fittingSelection)}
          />
        )}
        <Button
          icon={fittingSelection ? undefined : 'cloud-download-outline'}
          label={t('maps.selection.download')}
          disabled={refusal !== null}
          onPress={onDownload}
        />
      </ButtonRow>
    </View>
  );
}

function Notice({ tone, text }) {
  return (
    <View role="alert" className="flex-row items-center gap-2">
      <Icon name="alert-circle" size={20} tone={tone} />
      <AppText variant="chip" tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
