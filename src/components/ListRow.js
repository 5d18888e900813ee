import { View } from 'react-native';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';

const ROW_CLASSES = 'min-h-[62px] flex-row items-center gap-3 px-3.5 py-2.5';

/** A row of a Card. With onPress it is a button, and `trailing` defaults to a chevron. */
export default function ListRow({
  icon,
  iconSet,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  ...pressableProps
}) {
  const content = (
    <>
      {icon ? <IconTile name={icon} iconSet={iconSet} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <AppPressable
      role="button"
      className={`${ROW_CLASSES} active:bg-control`}
      onPress={onPress}
      {...pressableProps}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={20} tone="mutedForeground" />}
    </AppPressable>
  );
}
