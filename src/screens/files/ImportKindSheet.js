import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import { useTranslator } from '../../hooks/useSettings';

const KIND_ICONS = {
  route: 'trail-sign-outline',
  flight: 'albums-outline',
  bookmarks: 'bookmark-outline',
};

export default function ImportKindSheet({ fileName, kinds, onAnswer }) {
  const t = useTranslator();
  return (
    <BottomSheet title={t('files.choice.kindTitle')} onClose={() => onAnswer(null)}>
      <AppText tone="mutedForeground" numberOfLines={2} className="px-1">
        {fileName}
      </AppText>
      <Card>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`files.choice.kinds.${kind}.title`)}
            subtitle={t(`files.choice.kinds.${kind}.subtitle`)}
            onPress={() => onAnswer(kind)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
