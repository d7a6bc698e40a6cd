import { setStringAsync } from 'expo-clipboard';
import { followLink, showShareSheet } from './browser.web';
import type { Delivery, Outlets } from './outlets.types';

/** Windows drops a longer link without a word. */
const LONGEST_MAIL_LINK = 2000;

async function copy(text: string): Promise<Delivery> {
  return (await setStringAsync(text)) ? 'copied' : 'notCopied';
}

function mailLink(fields: Record<string, string>): string {
  return `mailto:?${new URLSearchParams(fields).toString().replaceAll('+', '%20')}`;
}

let printFrame: HTMLIFrameElement | undefined;

export const outlets: Outlets = {
  sendText: async (title, text) => ((await showShareSheet({ title, text })) ? 'sent' : copy(text)),

  async sendMail(subject, body) {
    const whole = mailLink({ subject, body: body.replace(/\r?\n/g, '\r\n') });
    const delivery = whole.length > LONGEST_MAIL_LINK ? await copy(body) : 'sent';
    followLink({ href: delivery === 'copied' ? mailLink({ subject }) : whole });
    return delivery === 'copied' ? delivery : 'sent';
  },

  // expo-print would print the app itself. The frame stays, since some browsers return before they have printed.
  async print(html) {
    printFrame?.remove();
    const frame = (printFrame = document.createElement('iframe'));
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
