import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import { describeError } from '../../services/describeError';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';
import BottomSheet from '../overlays/BottomSheet';
import SelectionMark from '../SelectionMark';
import FileProgressBar from './FileProgressBar';

const FORMAT_ICONS = {
  gpx: 'navigate-outline',
  kml: 'earth-outline',
  igc: 'document-text-outline',
  xctsk: 'flag-outline',
  zip: 'images-outline',
  mbtiles: 'map-outline',
};

/**
 * Exports by share sheet, mail or into the shared directory. `fileName` is user text without an
 * extension. Each of `formats` is `{ extension, title, subtitle, writeFile(fileUri, reportProgress) }`,
 * and can have an `icon` and `loadFileName()`, which resolves with a name of its own.
 */
export default function ExportSheet({ title, fileName, formats, onClose }) {
  const t = useTranslator();
  const { fileExport } = useServices();
  const [formatIndex, setFormatIndex] = useState(0);
  // A store, so that a progress step renders only the bar.
  const [progressStore] = useState(() => createStore(() => ({ fraction: null })));
  const setFraction = (fraction) => progressStore.setState({ fraction });
  const abortControllerRef = useRef(null);
  const exportMutation = useMutation({
    async mutationFn(target) {
      setFraction(null);
      abortControllerRef.current = new AbortController();
      return fileExport.exportFile({
        target,
        name: (await formats[formatIndex].loadFileName?.()) ?? fileName,
        format: formats[formatIndex],
        onProgress: setFraction,
        signal: abortControllerRef.current.signal,
      });
    },
    meta: { showsOwnError: true },
  });
  const cause = exportMutation.isError ? describeError(exportMutation.error) : null;

  function cancelExport() {
    abortControllerRef.current?.abort();
    onClose();
  }

  function startExport(target) {
    exportMutation.mutate(target, { onSuccess: (isExported) => isExported && onClose() });
  }

  return (
    <BottomSheet
      title={title}
      onClose={cancelExport}
      footer={
        exportMutation.isPending ? (
          <ExportProgress progressStore={progressStore} onCancel={cancelExport} />
        ) : (
          <TargetButtons onSelect={startExport} />
        )
      }
    >
      {cause && (
        <Banner
          tone="danger"
          title={t('files.export.failed')}
          message={t(cause.key, cause.values)}
        />
      )}
      <View role="radiogroup" aria-label={t('files.export.format')}>
        <Card>
          {formats.map((format, index) => (
            <FormatRow
              key={format.extension}
              format={format}
              isSelected={index === formatIndex}
              disabled={exportMutation.isPending}
              onPress={() => setFormatIndex(index)}
            />
          ))}
        </Card>
      </View>
    </BottomSheet>
  );
}

function FormatRow({ format, isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      icon={format.icon ?? FORMAT_ICONS[format.extension]}
      tone={isSelected ? 'accent' : 'mutedForeground'}
      title={format.title}
      subtitle={format.subtitle}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

function TargetButtons({ onSelect }) {
  const t = useTranslator();
  return (
    <View className="gap-2">
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="mail-outline"
          label={t('files.export.mail')}
          onPress={() => onSelect('mail')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="folder-outline"
          label={t('files.export.save')}
          onPress={() => onSelect('save')}
        />
      </ButtonRow>
      <Button icon="share-outline" label={t('common.share')} onPress={() => onSelect('share')} />
    </View>
  );
}

function ExportProgress({ progressStore, onCancel }) {
  const t = useTranslator();
  const { fraction } = useStore(progressStore);
  return (
    <View className="min-h-[104px] justify-center gap-3 px-1">
      <AppText variant="rowTitle">{t('files.export.preparing')}</AppText>
      <FileProgressBar label={t('files.export.preparing')} fraction={fraction} />
      <Button isCompact variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
