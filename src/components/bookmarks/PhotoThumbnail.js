import { View } from 'react-native';
import Icon from '../Icon';
import BookmarkPhoto from './BookmarkPhoto';

/** Leads a card. Without a photoName it shows `icon`. */
export default function PhotoThumbnail({ photoName, icon, tone = 'accent' }) {
  return (
    <View
      aria-hidden
      className="h-[76px] w-[76px] items-center justify-center overflow-hidden rounded-2xl bg-canvas"
    >
      {photoName ? (
        <BookmarkPhoto photoName={photoName} />
      ) : (
        <Icon name={icon} size={28} tone={tone} />
      )}
    </View>
  );
}
