import { useState } from 'react';
import { Text, View } from 'react-native';
import { useMapSource } from '../../hooks/useMapSource';
import { useDrawnRegions } from '../../hooks/useRegions';
import { useTranslator } from '../../hooks/useSettings';
import AppPressable from '../AppPressable';
import AppDialog from '../overlays/AppDialog';

/** Credits the source and each drawn region with a first line. A tap shows the whole texts. */
export default function MapAttribution({ sourceId }) {
  const t = useTranslator();
  const source = useMapSource(sourceId);
  const regions = useDrawnRegions(sourceId);
  const [isExpanded, setIsExpanded] = useState(false);
  const attributions = [...new Set([source, ...regions].map(({ attribution }) => attribution))];
  const summary = attributions.map((attribution) => attribution.split('\n')[0]).join(' · ');
  const closeDialog = () => setIsExpanded(false);

  return (
    <>
      <AppPressable
        role="button"
        aria-label={`${t('maps.credits')}: ${summary}`}
        className="min-h-[44px] shrink justify-center active:opacity-70"
        onPress={() => setIsExpanded(true)}
      >
        <View className="rounded-md bg-white/80 px-1.5 py-0.5">
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            className="font-regular text-[9px] text-black"
          >
            {summary}
          </Text>
        </View>
      </AppPressable>
      {isExpanded && (
        <AppDialog
          icon="map-outline"
          title={t('maps.credits')}
          message={attributions.join('\n\n')}
          actions={[{ label: t('common.close'), variant: 'secondary', onPress: closeDialog }]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
