import { formatOfType } from '@chalkbridge/rules/files';
import { MAX_RECORDING_MS } from '@chalkbridge/rules/voice';
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useRef, useState } from 'react';
import { readRecording, whyNoMicrophone } from '../../channels/recording';
import useSoundTurn from './useSoundTurn';

const TICK_MS = 150;

// AAC plays everywhere, and the iPhone's player opens no WebM.
// Left to choose, Firefox would record Ogg, which is not accepted.
const BROWSER_FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'];

const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  web: {
    mimeType: BROWSER_FORMATS.find((type) => globalThis.MediaRecorder?.isTypeSupported(type)),
  },
};

/**
 * `record()` resolves to a file for `useUpload` once the recording is stopped, or to nothing if it
 * never began, and fails with `{ code }`. Meanwhile `meter` holds its length and loudness.
 */
export default function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  const [meter, setMeter] = useState();
  const session = useRef();
  const stop = () => session.current?.stop();
  const takeTurn = useSoundTurn(stop);

  const listenUntilStopped = () =>
    new Promise((resolve) => {
      const ticker = setInterval(() => {
        const status = recorder.getStatus();
        setMeter(status);
        if (status.durationMillis >= MAX_RECORDING_MS) stop();
      }, TICK_MS);

      session.current.stop = () => {
        session.current = undefined;
        clearInterval(ticker);
        const { durationMillis } = recorder.getStatus();
        const stopping = recorder.stop().then(() => Math.max(1, Math.round(durationMillis)));
        resolve(stopping);
        return Promise.allSettled([stopping]);
      };
    });

  async function capture(attempt) {
    await recorder.prepareToRecordAsync();
    recorder.record();
    const listening = listenUntilStopped();
    // Only stopping gives the microphone back.
    if (attempt.isAbandoned) stop();
    const durationMs = await listening;
    if (attempt.isAbandoned) return undefined;
    const file = await readRecording(recorder.uri);
    return { ...file, durationMs, fileName: `voice.${formatOfType(file.mimeType)}` };
  }

  async function record() {
    const attempt = (session.current = { stop: () => (attempt.isAbandoned = true) });
    try {
      await takeTurn({ allowsRecording: true });
      if (!(await requestRecordingPermissionsAsync()).granted) throw await whyNoMicrophone();
      return await capture(attempt).catch(() => Promise.reject({ code: 'microphone_unavailable' }));
    } finally {
      session.current = undefined;
      setMeter(undefined);
    }
  }

  return { record, stop, meter };
}
