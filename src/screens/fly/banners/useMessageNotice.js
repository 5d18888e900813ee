import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { MESSAGE_DURATION_MILLIS, useMessage } from '../../../hooks/useMessage';
import { useTranslator } from '../../../hooks/useSettings';

// "Mute today" appears where an airspace warning's OK was, so a repeated tap must not reach it.
const ACTION_DELAY_MILLIS = 1000;

/** The message that is a snackbar on the ground. */
export function useMessageNotice() {
  const t = useTranslator();
  const { platform, messages } = useServices();
  const message = useMessage('banner');
  const messageId = message?.id ?? null;
  const [actionableId, setActionableId] = useState(null);

  useEffect(() => {
    if (messageId === null) {
      return undefined;
    }
    const cancelFunctions = [
      platform.clock.startTimeout(() => setActionableId(messageId), ACTION_DELAY_MILLIS),
      platform.clock.startTimeout(messages.dismissMessage, MESSAGE_DURATION_MILLIS),
    ];
    return () => cancelFunctions.forEach((cancelTimeout) => cancelTimeout());
  }, [platform, messages, messageId]);

  if (message === null) {
    return null;
  }
  const { key, values, action } = message;

  function runAction() {
    messages.dismissMessage();
    action.onPress();
  }

  return {
    name: `message-${messageId}`,
    tone: 'info',
    icon: 'information-circle',
    title: t(key, values),
    actions: action
      ? [{ label: t(action.labelKey), disabled: actionableId !== messageId, onPress: runAction }]
      : [],
  };
}
