import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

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

    /** Resolves with false if the user discards the mail, which only iOS reports. */
    async composeMail({ subject, attachmentUri }) {
      const { status } = await MailComposer.composeAsync({ subject, attachments: [attachmentUri] });
      return status !== MailComposer.MailComposerStatus.CANCELLED;
    },
  };
}
