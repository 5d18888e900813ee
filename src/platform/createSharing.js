import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

const { CANCELLED, SENT } = MailComposer.MailComposerStatus;

export function createSharing() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    /**
     * Also resolves if the user cancels. The receiving app can read `uri` afterwards, so the file must
     * outlive the call.
     */
    shareFile: ({ uri, mimeType, uti, title }) =>
      Sharing.shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title }),

    /** False on iOS without an account in the Mail app. */
    isMailAvailable: () => MailComposer.isAvailableAsync(),

    /**
     * Resolves with 'delivered', 'cancelled' or 'unknown'. A draft is 'unknown', and so is every mail on
     * Android, where the module reports SENT whatever the user did.
     */
    async composeMail({ subject, attachmentUri }) {
      const { status } = await MailComposer.composeAsync({ subject, attachments: [attachmentUri] });
      if (status === CANCELLED) {
        return 'cancelled';
      }
      return status === SENT && Platform.OS === 'ios' ? 'delivered' : 'unknown';
    },
  };
}
