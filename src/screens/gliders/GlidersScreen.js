import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ScrollContent from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { getDefaultGlider, selectActiveGlider } from '../../domain/glide/glider';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import ChoiceRow from './ChoiceRow';
import { describePerformance } from './describePerformance';

/** The wings of the current transport, of which the selected one feeds the glide model. */
export default function GlidersScreen({ navigation }) {
  const t = useTranslator();
  const transport = useSetting('transport');
  const { gliders } = useServices();
  const state = useStore(gliders.store);
  const activeGlider = selectActiveGlider(state, transport);
  const header = <Header title={t('glide.gliders.title')} hasBackButton />;

  if (activeGlider === null) {
    return (
      <>
        {header}
        <EmptyState
          title={t('glide.gliders.notGliding')}
          message={t('glide.gliders.notGlidingHint')}
        >
          <Button label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
        </EmptyState>
      </>
    );
  }

  const ownGliders = state.gliders.filter((glider) => glider.transport === transport);
  const openEditor = (gliderId) => navigation.navigate('GliderEditor', { gliderId });
  return (
    <>
      {header}
      <ScrollContent>
        <SectionLabel>{t(`settings.transports.${transport}`)}</SectionLabel>
        <View role="radiogroup" aria-label={t('glide.gliders.title')}>
          <Card>
            {[...ownGliders, getDefaultGlider(transport)].map((glider) => (
              <GliderRow
                key={glider.id ?? 'default'}
                glider={glider}
                isSelected={glider === activeGlider}
                onSelect={() => gliders.selectGlider(glider)}
                onEdit={() => openEditor(glider.id)}
              />
            ))}
          </Card>
        </View>
        <AppText variant="secondary" className="px-1 pb-1">
          {t('glide.gliders.note')}
        </AppText>
        <Button label={t('glide.gliders.add')} icon="add" onPress={() => openEditor(null)} />
      </ScrollContent>
    </>
  );
}

function GliderRow({ glider, isSelected, onSelect, onEdit }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { id, name, gliderClass } = glider;
  const details = [
    gliderClass && t(`glide.classes.${gliderClass}`),
    describePerformance(glider, { formatter, t }),
  ];
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ChoiceRow
          title={name ?? t('glide.gliders.defaultName')}
          subtitle={details.filter(Boolean).join(' · ')}
          isSelected={isSelected}
          onPress={onSelect}
        />
      </View>
      {id !== null && (
        <View className="pr-1.5">
          <IconButton
            icon="create-outline"
            tone="mutedForeground"
            label={t('glide.gliders.edit', { name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}
