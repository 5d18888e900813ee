import { range } from 'd3-array';
import { FlatList, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import PathThumbnail from '../../components/PathThumbnail';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';
import SkipFileButton from './SkipFileButton';

const LIST_STYLE = { ...CONTENT_STYLE, paddingTop: 0, paddingBottom: 8 };

/** Asks which of a file's routes or flights to import, and answers with their indexes. */
export default function ImportItemSheet(question) {
  const { fileName, kind, options, canSkip, onAnswer, onInterrupt } = question;
  const t = useTranslator();
  const { formatCount, formatDateTime, formatDistance } = useFormatter();

  function describeOption({ pointCount, distanceM, startedAt }) {
    const detail =
      kind === 'flight'
        ? formatDateTime(startedAt)
        : t('files.choice.pointCount', { count: pointCount, text: formatCount(pointCount) });
    return `${detail} · ${formatDistance(distanceM).text}`;
  }

  return (
    <BottomSheet
      title={t(`files.choice.itemTitles.${kind}`)}
      isScrollable={false}
      onClose={() => onInterrupt('dismissed')}
      footer={
        <View className="gap-1">
          <Button
            variant="secondary"
            label={t('files.choice.importAll', { itemCount: options.length })}
            onPress={() => onAnswer(range(options.length))}
          />
          {canSkip && <SkipFileButton onInterrupt={onInterrupt} />}
        </View>
      }
    >
      <FlatList
        data={options}
        contentContainerStyle={LIST_STYLE}
        ListHeaderComponent={
          <AppText tone="mutedForeground" numberOfLines={2} className="px-1">
            {fileName}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <Card>
            <ListRow
              leading={
                <PathThumbnail
                  path={item.thumbnailPath}
                  color={kind === 'route' ? COLORS.routeArrow : COLORS.accent}
                />
              }
              title={item.name}
              subtitle={describeOption(item)}
              onPress={() => onAnswer([index])}
            />
          </Card>
        )}
      />
    </BottomSheet>
  );
}
