import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const TONES = {
  info: { classes: 'bg-panel', textTone: 'foreground', iconTone: 'accent', button: 'secondary' },
  warning: { classes: 'bg-warning', textTone: 'onAccent', iconTone: 'onAccent', button: 'dark' },
  danger: { classes: 'bg-danger', textTone: 'onAccent', iconTone: 'onAccent', button: 'dark' },
};

/** A non-modal notice. Each of `actions` is the props of a Button; they wrap below a long text. */
export default function Banner({
  tone = 'warning',
  icon = 'warning',
  title,
  message,
  actions = [],
}) {
  const { classes, textTone, iconTone, button } = TONES[tone];
  return (
    <View
      role="alert"
      className={`flex-row flex-wrap items-center justify-end gap-2 rounded-meter px-3 py-2 ${classes}`}
    >
      <View className="min-h-[40px] min-w-[180px] flex-1 flex-row items-center gap-3">
        <Icon name={icon} size={26} tone={iconTone} />
        <View className="flex-1">
          <AppText variant="button" tone={textTone}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="secondary" tone={textTone}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View className="max-w-full flex-row flex-wrap justify-end gap-2">
          {actions.map((action) => (
            <Button key={action.label} variant={button} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
