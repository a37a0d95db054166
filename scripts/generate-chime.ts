// Synthesizes the timer chime. Run from the repository root: npx tsx scripts/generate-chime.ts
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'frontend/assets/timer_chime.wav';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 32_767;
const PHRASE_SECONDS = 2.4;
/** A notification plays its sound once, so the file repeats the phrase. */
const PHRASE_COUNT = 3;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.3;

/** A rising C major arpeggio, pitched above most kitchen noise. */
const NOTES = [
  { frequency: 1046.5, startSeconds: 0 },
  { frequency: 1318.5, startSeconds: 0.16 },
  { frequency: 1568, startSeconds: 0.32 },
  { frequency: 2093, startSeconds: 0.56 },
];

/** The partials of a struck metal bar. Higher partials decay faster. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRate: 3 },
  { frequencyRatio: 2.76, gain: 0.25, decayRate: 9 },
];

function computeSample(phraseSeconds: number): number {
  let sample = 0;
  for (const { frequency, startSeconds } of NOTES.filter((note) => note.startSeconds <= phraseSeconds)) {
    const noteSeconds = phraseSeconds - startSeconds;
    for (const { frequencyRatio, gain, decayRate } of PARTIALS) {
      const envelope = Math.min(1, noteSeconds / ATTACK_SECONDS) * Math.exp(-decayRate * noteSeconds);
      sample += gain * envelope * Math.sin(2 * Math.PI * frequency * frequencyRatio * noteSeconds);
    }
  }
  return sample * Math.min(1, (PHRASE_SECONDS - phraseSeconds) / FADE_OUT_SECONDS);
}

function encodeInteger(value: number, byteLength: number): Buffer {
  const buffer = Buffer.alloc(byteLength);
  buffer.writeIntLE(value, 0, byteLength);
  return buffer;
}

function encodeChunk(chunkId: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(chunkId), encodeInteger(body.length, 4), body]);
}

function encodeWave(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const format = [
    encodeInteger(1, 2), // PCM
    encodeInteger(1, 2), // channel count
    encodeInteger(SAMPLE_RATE, 4),
    encodeInteger(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
    encodeInteger(BYTES_PER_SAMPLE, 2),
    encodeInteger(BYTES_PER_SAMPLE * 8, 2),
  ];
  const data = samples.map((sample) => encodeInteger(Math.round((sample / peak) * PEAK_AMPLITUDE), BYTES_PER_SAMPLE));
  return encodeChunk('RIFF', [Buffer.from('WAVE'), encodeChunk('fmt ', format), encodeChunk('data', data)]);
}

const phrase = Array.from({ length: PHRASE_SECONDS * SAMPLE_RATE }, (_, index) => computeSample(index / SAMPLE_RATE));
writeFileSync(OUTPUT_PATH, encodeWave(Array.from({ length: PHRASE_COUNT }, () => phrase).flat()));
