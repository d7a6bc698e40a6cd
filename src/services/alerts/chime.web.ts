const PITCH = 1760;
const BEEP_SECONDS = 0.12;
const ROUNDS = 4;
const ROUND_SECONDS = 1.5;
const BEEPS_A_ROUND = 4;

let audio: AudioContext | undefined;

/** Browsers let a page make sound only if it was set up after a tap or a key press. */
export function unlockChime(): AudioContext {
  audio ??= new AudioContext();
  void audio.resume();
  return audio;
}

/** The beeping of a kitchen timer, for a few seconds. */
export function chime(): void {
  const context = unlockChime();
  // A page that nobody has touched stays silent; queued beeps would go off at some later tap.
  if (context.state !== 'running' && !navigator.userActivation?.hasBeenActive) return;
  const tone = new OscillatorNode(context, { frequency: PITCH, type: 'triangle' });
  const volume = new GainNode(context, { gain: 0 });
  tone.connect(volume).connect(context.destination);
  for (let round = 0; round < ROUNDS; round++) {
    for (let beep = 0; beep < BEEPS_A_ROUND; beep++) {
      const start = context.currentTime + round * ROUND_SECONDS + beep * 2 * BEEP_SECONDS;
      volume.gain.setTargetAtTime(0.6, start, 0.005);
      volume.gain.setTargetAtTime(0, start + BEEP_SECONDS, 0.005);
    }
  }
  tone.start();
  tone.stop(context.currentTime + ROUNDS * ROUND_SECONDS);
}
