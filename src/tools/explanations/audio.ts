import { createMp3Encoder } from 'wasm-media-encoders';

/** Everything besides its words that decides how a clip sounds. */
export const VOICE = { language: 'bn', wordsPerMinute: 145, bitrate: 32 } as const;

export async function synthesise(text: string): Promise<Uint8Array> {
  const { default: loadEspeak } = await import('@echogarden/espeak-ng-emscripten');
  // A used speaker carries some state into its next clip, which would then differ between builds.
  const [espeak, encoder] = await Promise.all([loadEspeak(), createMp3Encoder()]);
  const speaker = new espeak.eSpeakNGWorker();
  speaker.set_voice(VOICE.language);
  speaker.set_rate(VOICE.wordsPerMinute);
  encoder.configure({ channels: 1, sampleRate: speaker.get_samplerate(), bitrate: VOICE.bitrate });

  // The encoder reuses its output buffer, so each piece is copied.
  const pieces: Uint8Array[] = [];
  speaker.synthesize(text, (samples) => {
    pieces.push(encoder.encode([Float32Array.from(samples, (sample) => sample / 32768)]).slice());
  });
  return Buffer.concat([...pieces, encoder.finalize()]);
}

/** The length of an mp3 in seconds, or null for anything else. */
export async function durationOf(audio: Uint8Array): Promise<number | null> {
  const { parseBuffer } = await import('music-metadata');
  const metadata = await parseBuffer(audio, undefined, { duration: true }).catch(() => null);
  const { codec, duration } = metadata?.format ?? {};
  return codec?.endsWith('Layer 3') && duration ? duration : null;
}
