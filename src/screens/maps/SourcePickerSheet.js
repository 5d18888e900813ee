import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import SectionLabel from '../../components/SectionLabel';
import SelectionMark from '../../components/SelectionMark';
import { useServices } from '../../context/ServicesContext';
import { containsPosition } from '../../domain/geo/bbox';
import { useTranslator } from '../../hooks/useSettings';
import { describeSource, joinDetails } from './regionText';

const CATEGORY_ICONS = {
  topographic: 'map-outline',
  street: 'road-variant',
  relief: 'terrain',
  satellite: 'satellite-variant',
  aerial: 'camera-outline',
  aeronautical: 'airplane',
  custom: 'link-variant',
  saved: 'package-variant-closed',
};

/** Lists `sources`, first those that cover `position`, the center of the current view. */
export default function SourcePickerSheet({
  sources,
  selectedSourceId,
  position,
  onSelect,
  onAdd,
  onClose,
}) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { mapSources, messages } = useServices();
  const [sourceToDelete, setSourceToDelete] = useState(null);
  const coveringSources = sources.filter(({ bounds }) => containsPosition(bounds, position));
  const sections = [
    { title: t('maps.sources.coveringView'), sources: coveringSources },
    {
      title: t('maps.sources.elsewhere'),
      sources: sources.filter((source) => !coveringSources.includes(source)),
    },
  ];

  function selectSource(source) {
    onClose();
    onSelect(source.id);
  }

  function openSourceForm() {
    onClose();
    onAdd();
  }

  function editSource(source) {
    onClose();
    navigation.navigate('CustomSource', { sourceId: source.id });
  }

  async function deleteSource() {
    await mapSources.deleteCustomSource(sourceToDelete.id);
    messages.showMessage('maps.sources.deleted');
  }

  return (
    <>
      <BottomSheet
        title={t('maps.sources.title')}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label={t('maps.sources.add')}
            onPress={openSourceForm}
          />
        }
        onClose={onClose}
      >
        {sections.map((section) => (
          <View
            key={section.title}
            role="radiogroup"
            aria-label={section.title}
            className="gap-2.5"
          >
            <SectionLabel>{section.title}</SectionLabel>
            <Card>
              {section.sources.map((source) => (
                <SourceRow
                  key={source.id}
                  source={source}
                  isSelected={source.id === selectedSourceId}
                  onSelect={() => selectSource(source)}
                  onEdit={() => editSource(source)}
                  onDelete={() => setSourceToDelete(source)}
                />
              ))}
            </Card>
          </View>
        ))}
      </BottomSheet>
      {sourceToDelete && (
        <ConfirmDialog
          title={t('maps.sources.deleteTitle')}
          message={t('maps.sources.deleteMessage', { name: sourceToDelete.name })}
          onConfirm={deleteSource}
          onClose={() => setSourceToDelete(null)}
        />
      )}
    </>
  );
}

function SourceRow({ source, isSelected, onSelect, onEdit, onDelete }) {
  const t = useTranslator();
  const { name, category, license } = source;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          role="radio"
          aria-checked={isSelected}
          icon={CATEGORY_ICONS[category]}
          iconSet="material"
          tone={isSelected ? 'accent' : 'mutedForeground'}
          title={name}
          subtitle={joinDetails([
            describeSource(source, t),
            license && t(`maps.licenses.${license}`),
          ])}
          trailing={isSelected && <SelectionMark isSelected />}
          onPress={onSelect}
        />
      </View>
      {category === 'custom' && (
        <>
          <IconButton
            icon="create-outline"
            tone="mutedForeground"
            label={t('maps.sources.edit', { name })}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            tone="mutedForeground"
            label={t('maps.sources.delete', { name })}
            onPress={onDelete}
          />
        </>
      )}
    </View>
  );
}
