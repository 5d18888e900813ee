import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import IconButton from '../../../components/IconButton';

const MAX_LINE_HEIGHT = 80;

/** One line of buttons. Where their labels would wrap to a second line, all but the first become icons. */
export default function FinishedActions({ trackActions: [mainAction, ...otherActions] }) {
  const [hasLabels, setHasLabels] = useState(true);
  const mainButton = (
    <Button
      icon={mainAction.icon}
      label={mainAction.label}
      disabled={!mainAction.isAvailable}
      onPress={mainAction.onPress}
    />
  );

  if (!hasLabels) {
    return (
      <View className="flex-row items-center gap-2">
        <View className="flex-1">{mainButton}</View>
        {otherActions.map(({ icon, label, isAvailable, onPress }) => (
          <IconButton
            key={label}
            variant="header"
            icon={icon}
            label={label}
            disabled={!isAvailable}
            onPress={onPress}
          />
        ))}
      </View>
    );
  }

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > MAX_LINE_HEIGHT) {
      setHasLabels(false);
    }
  }

  return (
    <View onLayout={handleLayout}>
      <ButtonRow>
        {mainButton}
        {otherActions.map(({ label, isAvailable, onPress }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            disabled={!isAvailable}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
