/** `copied`: there was no way to send the text, so it is on the clipboard. */
export type Delivery = 'sent' | 'copied' | 'notCopied';

export interface Outlets {
  sendText(title: string, text: string): Promise<Delivery>;
  sendMail(subject: string, body: string): Promise<Delivery>;
  print(html: string): Promise<void>;
}
