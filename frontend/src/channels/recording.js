import { File } from 'expo-file-system';

export const readRecording = async (uri) => ({
  uri,
  mimeType: 'audio/mp4',
  sizeBytes: new File(uri).size,
});

export const whyNoMicrophone = async () => ({ code: 'microphone_denied', needsSettings: true });
