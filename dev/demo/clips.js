import { readFile } from 'node:fs/promises';
import { uploadBytes } from './uploads.js';

// Synthesised hums, not anyone's voice: the four Mandarin tones, and a rising then a falling question.
const DURATIONS_MS = { tones: 4000, intonation: 4000 };

export async function uploadClip(services, member, name) {
  const fileName = `${name}.m4a`;
  const bytes = await readFile(new URL(`clips/${fileName}`, import.meta.url));
  const details = { purpose: 'voice', fileName, durationMs: DURATIONS_MS[name] };
  return (await uploadBytes(services, member, bytes, details)).fileKey;
}
