import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import SpringPressable from '../../../components/SpringPressable';
import { TAB_ICONS } from '../../../config/tabs';
import { useCanRecord, useIsRecording } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';

const OTHER_TABS = Object.entries(TAB_ICONS).filter(([name]) => name !== 'Fly');
const LABEL_STYLE = { fontSize: 11 };
const BUTTON_STYLE = { flexGrow: 1, minWidth: 52 };

/** The other tabs, and Record or Stop. They stay in view while the menu scrolls. */
export default function AirborneMenuFooter({ recording, onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const isRecording = useIsRecording();
  const canRecord = useCanRecord();
  const closeAndRun = (action) => () => {
    onClose();
    action();
  };
  return (
    <View className="flex-row gap-1">
      <View role="tablist" className="flex-1 flex-row rounded-card bg-card">
        {OTHER_TABS.map(([name, icon]) => (
          <FooterButton
            key={name}
            role="tab"
            icon={`${icon}-outline`}
            label={t(`app.tabs.${name}`)}
            onPress={closeAndRun(() => navigation.navigate(name))}
          />
        ))}
      </View>
      <View className="w-[18%] rounded-card bg-control">
        <FooterButton
          icon={isRecording ? 'stop' : 'ellipse'}
          tone="danger"
          label={t(isRecording ? 'recording.stop' : 'recording.record')}
          disabled={!isRecording && !canRecord}
          onPress={closeAndRun(isRecording ? recording.requestStop : recording.requestRecording)}
        />
      </View>
    </View>
  );
}

function FooterButton({ icon, tone, label, ...pressableProps }) {
  return (
    <SpringPressable
      aria-label={label}
      style={BUTTON_STYLE}
      className="h-14 items-center justify-center gap-0.5"
      {...pressableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="tag" style={LABEL_STYLE} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </SpringPressable>
  );
}
