import { confirmedFile } from './files.js';

export const MAX_RECORDING_MS = 5 * 60_000;

export const clipView = confirmedFile.omit({ width: true, height: true });
