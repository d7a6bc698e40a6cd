import type { Extractor } from './rows';

export const extract: Extractor = () => Promise.reject(new Error('This kind is not built yet.'));
