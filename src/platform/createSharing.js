import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Neither system says whether the user sent or cancelled, so these resolve with nothing. */
export function createSharing() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    /** The receiving app can read `uri` after this resolves, so the file must outlive the call. */
    shareFile: ({ uri, mimeType, uti, title }) =>
      Sharing.shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title }),

    /** False on iOS without an account in the Mail app. */
    isMailAvailable: () => MailComposer.isAvailableAsync(),

    async composeMail({ subject, attachmentUri }) {
      await MailComposer.composeAsync({ subject, attachments: [attachmentUri] });
    },
  };
}
