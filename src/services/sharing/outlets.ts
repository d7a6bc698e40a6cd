import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import type { Outlets } from './outlets.types';

// iOS takes margins from here, in points, and not from the page's style.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

const send: Outlets['sendText'] = async (title, message) => {
  // Android makes `title` the subject, and iOS has an option for it.
  await Share.share({ title, message }, { subject: title });
  return 'sent';
};

export const outlets: Outlets = {
  sendText: send,
  sendMail: send,
  print: html =>
    printAsync({ html, margins: MARGINS }).catch((error: Error & { code?: string }) => {
      // How iOS reports that the cook closed the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
