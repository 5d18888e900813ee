import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SharedDirectoryRow from '../../../components/files/SharedDirectoryRow';
import Header from '../../../components/Header';
import ScrollContent from '../../../components/ScrollContent';
import SectionLabel from '../../../components/SectionLabel';
import SegmentedControl from '../../../components/SegmentedControl';
import SwitchRow from '../../../components/SwitchRow';
import { isAirTransport } from '../../../config/transportTypes';
import { UNIT_SYSTEMS } from '../../../config/units';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';
import { LANGUAGES } from '../../../i18n/translator';
import AltimeterCard from './AltimeterCard';
import PilotNameRow from './PilotNameRow';
import TransportRow from './TransportRow';

export default function SettingsScreen() {
  const t = useTranslator();
  const isAir = isAirTransport(useSetting('transport'));
  return (
    <>
      <Header title={t('settings.title')} hasBackButton />
      <ScrollContent>
        <SectionLabel>{t('settings.sections.travel')}</SectionLabel>
        <Card>
          <TransportRow />
          <PilotNameRow />
          {isAir && (
            <FlagSetting
              name="recordOnTakeoff"
              icon="radio-button-on-outline"
              subtitle={t('settings.recordOnTakeoffHint')}
            />
          )}
          <View className="gap-3 p-3.5">
            <ChoiceSetting name="units" choices={Object.keys(UNIT_SYSTEMS)} />
            <ChoiceSetting name="compass" choices={['magnetic', 'true', 'gps']} />
          </View>
        </Card>
        <SectionLabel>{t('settings.sections.flyScreen')}</SectionLabel>
        <Card>
          <FlagSetting name="autorotate" icon="compass-outline" />
          <FlagSetting name="keepScreenOn" icon="phone-portrait-outline" />
          <FlagSetting
            name="sunlightMeters"
            icon="sunny-outline"
            subtitle={t('settings.sunlightMetersHint')}
          />
          {isAir && (
            <FlagSetting
              name="thermalZoom"
              icon="sync-outline"
              subtitle={t('settings.thermalZoomHint')}
            />
          )}
        </Card>
        <SectionLabel>{t('settings.sections.altimeter')}</SectionLabel>
        <AltimeterCard />
        <SectionLabel>{t('settings.sections.app')}</SectionLabel>
        <Card>
          <View className="p-3.5">
            <ChoiceSetting name="language" choices={LANGUAGES} />
          </View>
          <SharedDirectoryRow />
        </Card>
      </ScrollContent>
    </>
  );
}

function useSettingControl(name) {
  const { settings } = useServices();
  return {
    value: useSetting(name),
    onChange: (value) => settings.updateSettings({ [name]: value }),
  };
}

function ChoiceSetting({ name, choices }) {
  const t = useTranslator();
  const control = useSettingControl(name);
  const title = t(`settings.${name}.title`);
  const options = choices.map((value) => ({ value, label: t(`settings.${name}.${value}`) }));
  return (
    <View className="gap-2">
      <AppText variant="rowTitle">{title}</AppText>
      <SegmentedControl label={title} options={options} {...control} />
    </View>
  );
}

function FlagSetting({ name, ...rowProps }) {
  const t = useTranslator();
  const control = useSettingControl(name);
  return <SwitchRow title={t(`settings.${name}`)} {...rowProps} {...control} />;
}
