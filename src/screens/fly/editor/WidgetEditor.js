import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import DiscardDialog from '../../../components/overlays/DiscardDialog';
import { useServices } from '../../../context/ServicesContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { useTranslator } from '../../../hooks/useSettings';
import Chip from '../controls/Chip';
import { getPageName } from '../pages/getPageName';
import { getRectStyle } from '../rectStyle';
import EditableWidget from './EditableWidget';
import EditorBackdrop from './EditorBackdrop';
import EditorToolbar from './EditorToolbar';
import MeterPicker from './MeterPicker';
import PageListSheet from './PageListSheet';
import ReplaceMeterSheet from './ReplaceMeterSheet';
import { useLayoutDraft } from './useLayoutDraft';

// An accidental touch can open the editor, which dims the map.
const AIRBORNE_IDLE_MILLIS = 20_000;

/** The toolbar takes the place of the button bar, so every meter is edited where it will be shown. */
export default function WidgetEditor({ frame, flyPage, isInFlight, changes, onChange, onClose }) {
  const t = useTranslator();
  const { platform, messages, widgetLayouts } = useServices();
  const { category } = flyPage;
  const [initialPageId] = useState(flyPage.page.id);
  const draft = useLayoutDraft({ frame, category, initialPageId, changes, onChange });
  const { controlRects, page } = draft;
  const [selectedId, setSelectedId] = useState(null);
  // `{ name: 'picker', point }`, `{ name: 'replace', type }`, or `{ name }` of 'pages', 'reset' or 'discard'.
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const requestClose = () => (draft.hasChanges ? setOverlay({ name: 'discard' }) : onClose());
  useBackButton(requestClose, useIsFocused() && overlay === null);

  const closeWhenIdle = useEffectEvent(() => {
    if (draft.hasChanges) {
      messages.showMessage('widgets.closedWhenIdle');
    }
    onClose();
  });
  useEffect(
    () =>
      isInFlight
        ? platform.clock.startTimeout(() => closeWhenIdle(), AIRBORNE_IDLE_MILLIS)
        : undefined,
    [platform, isInFlight, changes, selectedId, overlay, page.id],
  );

  function clearAndClose() {
    onChange({});
    onClose();
  }

  // After a failed write the editor stays open with its changes, so Done can be pressed again.
  const saveMutation = useMutation({
    async mutationFn() {
      if (draft.hasChanges) {
        if (!(await widgetLayouts.saveLayouts(changes))) {
          return;
        }
        messages.showMessage('widgets.saved');
      }
      if (page.id !== initialPageId) {
        flyPage.choosePage(page.id);
      }
      clearAndClose();
    },
  });

  function addMeter(type) {
    const id = draft.addWidget(type, overlay.point);
    setSelectedId(id);
    setOverlay(id === null ? { name: 'replace', type } : null);
  }

  function replaceMeter(id) {
    draft.setWidgetType(id, overlay.type);
    setSelectedId(id);
    closeOverlay();
  }

  return (
    <View className="absolute inset-0">
      <EditorBackdrop
        frame={frame}
        controlRects={controlRects}
        hasInstructions={selectedId === null && !draft.hasChanges}
        onPress={() => setSelectedId(null)}
        onLongPress={(point) => setOverlay({ name: 'picker', point })}
      />
      <View
        pointerEvents="none"
        className="flex-row gap-1 overflow-hidden"
        style={getRectStyle(controlRects.chips)}
      >
        <Chip text={getPageName(page, t)} />
        <Chip text={t(frame.isLandscape ? 'widgets.landscapeLayout' : 'widgets.portraitLayout')} />
      </View>
      <View pointerEvents="box-none" collapsable={false} className="absolute inset-0">
        {draft.widgets.map((widget) => (
          <EditableWidget
            key={`${page.id}/${widget.id}`}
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
      <View style={getRectStyle(controlRects.compassButton)}>
        <IconButton
          variant="mapActive"
          icon="copy-outline"
          label={t('widgets.pages.title')}
          onPress={() => setOverlay({ name: 'pages' })}
        />
      </View>
      <EditorToolbar
        rect={controlRects.buttonBar}
        gap={frame.gap}
        onCancel={requestClose}
        onReset={() => setOverlay({ name: 'reset' })}
        onAdd={() => setOverlay({ name: 'picker', point: null })}
        onDone={() => saveMutation.mutate()}
      />
      {overlay?.name === 'picker' && <MeterPicker onSelect={addMeter} onClose={closeOverlay} />}
      {overlay?.name === 'replace' && (
        <ReplaceMeterSheet
          type={overlay.type}
          widgets={draft.widgets}
          onSelect={replaceMeter}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'pages' && <PageListSheet draft={draft} onClose={closeOverlay} />}
      {overlay?.name === 'discard' && (
        <DiscardDialog onConfirm={clearAndClose} onClose={closeOverlay} />
      )}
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
