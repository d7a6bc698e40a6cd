/** An installed phone app already holds its code and its data. */
export function keepOffline(): void {}
