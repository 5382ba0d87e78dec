import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import { cachedFile } from './transfers';
import { useSharedObject } from './sharedObject';

/** The audio session's `mode`, and the last `player`. */
export const speaker = {};

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = async (mode) => void (speaker.mode = mode);

export const useAudioRecorder = ({ extension }) =>
  useSharedObject((recorder) => ({
    prepareToRecordAsync: async () => void (recorder.isPrepared = true),
    record() {
      if (Platform.OS === 'ios' && !speaker.mode?.allowsRecording)
        throw new Error('Recording not allowed on iOS');
      recorder.isRecording = recorder.isPrepared;
    },
    getStatus: () => ({ durationMillis: recorder.isRecording ? 4000 : 0, metering: -20 }),
    async stop() {
      const folder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
      const bytes = globalThis.outsideThePhone.sampleFiles.makeMp4({ brand: 'mp42' });
      recorder.uri = cachedFile(folder, extension, bytes).uri;
      recorder.isRecording = recorder.isPrepared = false;
    },
  }));

export const useAudioPlayer = (source) =>
  useSharedObject((player) => {
    speaker.player = player;
    return {
      source,
      currentTime: 0,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      replace: (next) => (player.source = next),
      seekTo: async (seconds) => (player.currentTime = seconds),
      setPlaybackRate: (rate) => (player.playbackRate = rate),
    };
  });
