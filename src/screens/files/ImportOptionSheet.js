import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import { useTranslator } from '../../hooks/useSettings';
import SkipFileButton from './SkipFileButton';

/**
 * Asks for one of `options`, each `{ value, icon, title, subtitle }`, and answers with its value.
 * Every text is a translation, `{ key, values }`; `message` and `subtitle` are optional.
 */
export default function ImportOptionSheet(question) {
  const { fileName, title, message, options, canSkip, onAnswer, onInterrupt } = question;
  const t = useTranslator();
  const translateText = (text) => text && t(text.key, text.values);
  return (
    <BottomSheet title={translateText(title)} onClose={() => onInterrupt('dismissed')}>
      <AppText tone="mutedForeground" numberOfLines={2} className="px-1">
        {fileName}
      </AppText>
      {message && <AppText className="px-1">{translateText(message)}</AppText>}
      <Card>
        {options.map((option, index) => (
          <ListRow
            key={index}
            icon={option.icon}
            title={translateText(option.title)}
            subtitle={translateText(option.subtitle)}
            onPress={() => onAnswer(option.value)}
          />
        ))}
      </Card>
      {canSkip && <SkipFileButton onInterrupt={onInterrupt} />}
    </BottomSheet>
  );
}
