import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import DiscardDialog from '../../../components/overlays/DiscardDialog';
import { useBackButton } from '../../../hooks/useBackButton';
import { useTranslator } from '../../../hooks/useSettings';
import Chip from '../controls/Chip';
import { getRectStyle } from '../rectStyle';
import EditableWidget from './EditableWidget';
import EditorBackdrop from './EditorBackdrop';
import MeterPicker from './MeterPicker';
import { useLayoutDraft } from './useLayoutDraft';

// The toolbar has a fixed width, so larger system text would push Done off the screen.
const TEXT_BUTTON_PROPS = { style: { flexGrow: 1 }, maxFontSizeMultiplier: 1 };

/** The toolbar takes the place of the button bar, so every meter is edited where it will be shown. */
export default function WidgetEditor({ layout, onClose }) {
  const t = useTranslator();
  const { frame, controlRects } = layout;
  const draft = useLayoutDraft(layout);
  const [selectedId, setSelectedId] = useState(null);
  // `{ name: 'picker', point }`, `{ name: 'reset' }`, `{ name: 'discard' }` or null.
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const requestClose = () => (draft.hasChanges ? setOverlay({ name: 'discard' }) : onClose());
  useBackButton(requestClose, useIsFocused() && overlay === null);

  function addMeter(type) {
    setSelectedId(draft.addWidget(type, overlay.point));
    closeOverlay();
  }

  function saveAndClose() {
    draft.saveDraft();
    onClose();
  }

  return (
    <View className="absolute inset-0">
      <EditorBackdrop
        frame={frame}
        controlRects={draft.controlRects}
        hasInstructions={selectedId === null && !draft.hasChanges}
        onPress={() => setSelectedId(null)}
        onLongPress={(point) => setOverlay({ name: 'picker', point })}
      />
      <View pointerEvents="none" className="flex-row" style={getRectStyle(controlRects.chips)}>
        <Chip text={t(frame.isLandscape ? 'widgets.landscapeLayout' : 'widgets.portraitLayout')} />
      </View>
      <View pointerEvents="box-none" collapsable={false} className="absolute inset-0">
        {draft.widgets.map((widget) => (
          <EditableWidget
            key={widget.id}
            widget={widget}
            otherWidgets={draft.widgets.filter((other) => other !== widget)}
            frame={frame}
            isSelected={widget.id === selectedId}
            onSelect={() => setSelectedId(widget.id)}
            onChange={(rect) => draft.setWidgetRect(widget.id, rect)}
            onRemove={() => draft.removeWidget(widget.id)}
          />
        ))}
      </View>
      <View className="flex-row" style={[getRectStyle(controlRects.buttonBar), { gap: frame.gap }]}>
        <Button
          label={t('common.cancel')}
          variant="dark"
          {...TEXT_BUTTON_PROPS}
          onPress={requestClose}
        />
        <IconButton
          variant="map"
          icon="refresh"
          label={t('widgets.reset')}
          onPress={() => setOverlay({ name: 'reset' })}
        />
        <IconButton
          variant="map"
          icon="add-circle"
          tone="accent"
          label={t('widgets.addMeter')}
          onPress={() => setOverlay({ name: 'picker', point: null })}
        />
        <Button label={t('common.done')} {...TEXT_BUTTON_PROPS} onPress={saveAndClose} />
      </View>
      {overlay?.name === 'picker' && <MeterPicker onSelect={addMeter} onClose={closeOverlay} />}
      {overlay?.name === 'discard' && <DiscardDialog onConfirm={onClose} onClose={closeOverlay} />}
      {overlay?.name === 'reset' && (
        <ConfirmDialog
          icon="refresh"
          title={t('widgets.resetTitle')}
          message={t('widgets.resetMessage')}
          confirmLabel={t('widgets.reset')}
          onConfirm={draft.resetLayout}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
