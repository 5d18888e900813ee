import { View } from 'react-native';
import { useTranslator } from '../hooks/useSettings';
import Card from './Card';
import { CONTENT_STYLE } from './ScrollContent';

export default function SkeletonList({ rowCount = 3 }) {
  const t = useTranslator();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={CONTENT_STYLE}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3.5 p-3">
            <View className="h-[76px] w-[76px] rounded-2xl bg-control" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-3/4 rounded-full bg-control" />
              <View className="h-3 w-1/2 rounded-full bg-control" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
