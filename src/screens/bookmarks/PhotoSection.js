import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import PhotoThumbnail from '../../components/bookmarks/PhotoThumbnail';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SectionLabel from '../../components/SectionLabel';
import { MAX_BOOKMARK_PHOTO_COUNT } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline' };

/** `photos` is the result of `usePhotoDraft`. */
export default function PhotoSection({ photos }) {
  const { photoNames, pendingSource, problem, addPhotos, removePhoto } = photos;
  const t = useTranslator();
  const { appState } = useServices().platform;
  const counts = { number: photoNames.length, limit: MAX_BOOKMARK_PHOTO_COUNT };
  const isFull = photoNames.length >= MAX_BOOKMARK_PHOTO_COUNT;

  return (
    <>
      <SectionLabel>{t('bookmarks.photos.section', counts)}</SectionLabel>
      <Card>
        <View className="gap-3 p-3.5">
          {photoNames.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {photoNames.map((photoName, index) => (
                <RemovablePhoto
                  key={photoName}
                  photoName={photoName}
                  label={t('bookmarks.photos.remove', { number: index + 1 })}
                  onRemove={() => removePhoto(photoName)}
                />
              ))}
            </View>
          )}
          <ButtonRow>
            {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
              <Button
                key={source}
                isCompact
                variant="secondary"
                icon={icon}
                label={t(`bookmarks.photos.sources.${source}`)}
                isBusy={pendingSource === source}
                disabled={isFull || pendingSource !== null}
                onPress={() => addPhotos(source)}
              />
            ))}
          </ButtonRow>
          {isFull && (
            <AppText role="alert" variant="secondary" tone="warning">
              {problem === 'limitExceeded'
                ? t('bookmarks.photos.limitExceeded', counts)
                : t('bookmarks.photos.limitReached', counts)}
            </AppText>
          )}
          {problem === 'cameraDenied' && (
            <>
              <AppText role="alert" variant="secondary" tone="warning">
                {t('bookmarks.photos.cameraDenied')}
              </AppText>
              <Button
                isCompact
                variant="secondary"
                icon="settings-outline"
                label={t('common.openSettings')}
                onPress={() => appState.openSystemSettings()}
              />
            </>
          )}
        </View>
      </Card>
    </>
  );
}

function RemovablePhoto({ photoName, label, onRemove }) {
  return (
    <View>
      <PhotoThumbnail photoName={photoName} />
      <AppPressable
        role="button"
        aria-label={label}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
        onPress={onRemove}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-panel">
          <Icon name="close" size={16} />
        </View>
      </AppPressable>
    </View>
  );
}
