import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. */
export type HoldScreenAwake = () => () => void;

let holds = 0;

export const holdScreenAwake: HoldScreenAwake = () => {
  // A tag for each hold, so that closing one recipe never lets another's screen sleep.
  const tag = `recipe-${++holds}`;
  // Android refuses both calls once its activity is gone, and then there is no screen to keep on.
  const held = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
};
