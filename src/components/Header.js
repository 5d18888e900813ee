import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTranslator } from '../hooks/useSettings';
import AppText from './AppText';
import IconButton from './IconButton';

// A longer title, such as a name that the user typed, is set smaller.
const MAX_LARGE_TITLE_LENGTH = 16;

/** A screen's title row. `children` are its actions: IconButtons of variant "header". */
export default function Header({
  title = '',
  hasBackButton = false,
  hasSmallTitle = false,
  children,
}) {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <View className="min-h-[64px] w-full max-w-content flex-row items-center gap-2 self-center px-4 py-2">
      {hasBackButton && (
        <View className="-mx-2">
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      <AppText
        role="heading"
        variant={hasSmallTitle || title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
        numberOfLines={2}
        className="min-w-0 flex-1 pl-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
