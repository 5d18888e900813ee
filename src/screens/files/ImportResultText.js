import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useTranslator } from '../../hooks/useSettings';

/** One result of an import: what came of it, from which file, and any notes. */
export default function ImportResultText({ result: { name, report, failure } }) {
  const t = useTranslator();
  const outcome = failure ?? report.summary;
  return (
    <View className="shrink gap-1.5">
      <AppText variant={failure ? 'body' : 'rowTitle'}>{t(outcome.key, outcome.values)}</AppText>
      <Remark icon="document-outline" tone="mutedForeground" text={name} />
      {report?.details.map(({ key, values }, index) => (
        <Remark
          key={index}
          icon="information-circle-outline"
          tone="warning"
          text={t(key, values)}
        />
      ))}
    </View>
  );
}

function Remark({ icon, tone, text }) {
  return (
    <View className="flex-row gap-1.5">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
