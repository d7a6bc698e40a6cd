export type Arrival = { text: string } | { fileUri: string };

/** What other apps hand to this one. */
export interface Incoming {
  /** The link that started the app. */
  launchUrl(): string | null;
  /** False for a link that announces an arrival, and names no screen. */
  isRoute(url: string): boolean;
  /** Reports the share or file that started the app, and each later one. Returns a function that stops. */
  watch(listener: (arrival: Arrival) => void): () => void;
}
