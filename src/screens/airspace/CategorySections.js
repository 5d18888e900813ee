import { sum } from 'd3-array';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionLabel from '../../components/SectionLabel';
import SwitchIndicator from '../../components/SwitchIndicator';
import { isAirTransport } from '../../config/transportTypes';
import { useServices } from '../../context/ServicesContext';
import { AIRSPACE_CATEGORIES } from '../../domain/airspace/airspaceClasses';
import { useAirspaceSetting } from '../../hooks/useAirspace';
import { useSetting, useTranslator } from '../../hooks/useSettings';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import CeilingFilterCard from './CeilingFilterCard';

/** An airspace outline, filled with the category's color on the map. */
function CategorySwatch({ category }) {
  const { line, tint } = AIRSPACE_COLORS[category];
  return (
    <Svg width={22} height={22} viewBox="0 0 26 26">
      <Path
        d="M2 9L13 2A14 14 0 0 1 24 17L17 24L4 21Z"
        fill={line}
        stroke={tint}
        strokeLinejoin="round"
        strokeWidth={1.5}
      />
    </Svg>
  );
}

function SwitchCell({ label, value, onChange }) {
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="w-[66px] items-center justify-center self-stretch active:opacity-70"
      onPress={() => onChange(!value)}
    >
      <SwitchIndicator value={value} />
    </AppPressable>
  );
}

function CategoryRow({ category, count }) {
  const t = useTranslator();
  const { airspaceSettings } = useServices();
  const isVisible = !useAirspaceSetting('hiddenCategories').includes(category);
  const isWarning = !useAirspaceSetting('mutedCategories').includes(category);
  const name = t(`airspace.categories.${category}`);
  return (
    <View className="min-h-[58px] flex-row items-center pl-3.5">
      <CategorySwatch category={category} />
      <View className="flex-1 gap-0.5 py-2 pl-2.5">
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="secondary">{t('airspace.count', { count })}</AppText>
      </View>
      <SwitchCell
        label={t('airspace.classes.showLabel', { name })}
        value={isVisible}
        onChange={(value) => airspaceSettings.setCategoryVisible(category, value)}
      />
      {category === 'gliding' ? (
        // A gliding sector is a permission, and never warns.
        <View className="w-[66px]" />
      ) : (
        <SwitchCell
          label={t('airspace.classes.warnLabel', { name })}
          value={isWarning}
          onChange={(value) => airspaceSettings.setCategoryWarning(category, value)}
        />
      )}
    </View>
  );
}

/** The drawing and warning switches of each category that occurs in `files`. */
export default function CategorySections({ files }) {
  const t = useTranslator();
  const hasWarnings = isAirTransport(useSetting('transport'));
  const countAirspaces = (category) => sum(files, (file) => file.categoryCounts[category]);
  return (
    <>
      <View className="flex-row items-end">
        <View className="flex-1">
          <SectionLabel>{t('airspace.classes.title')}</SectionLabel>
        </View>
        {[t('airspace.classes.show'), t('airspace.classes.warn')].map((title) => (
          <AppText
            key={title}
            aria-hidden
            variant="label"
            maxFontSizeMultiplier={1}
            className="w-[66px] text-center"
          >
            {title}
          </AppText>
        ))}
      </View>
      <Card>
        {AIRSPACE_CATEGORIES.filter((category) => countAirspaces(category) > 0).map((category) => (
          <CategoryRow key={category} category={category} count={countAirspaces(category)} />
        ))}
      </Card>
      <AppText variant="secondary" className="px-1">
        {hasWarnings ? t('airspace.classes.note') : t('airspace.classes.surfaceNote')}
      </AppText>
      <SectionLabel>{t('airspace.filter.section')}</SectionLabel>
      <CeilingFilterCard />
    </>
  );
}
