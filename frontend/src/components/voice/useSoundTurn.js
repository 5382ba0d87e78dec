import { useNavigation } from '@react-navigation/native';
import { setAudioModeAsync } from 'expo-audio';
import { useLayoutEffect, useRef } from 'react';

let holder;

/**
 * One clip plays or records at a time. Gives the function that takes the turn; `onLost` is called
 * when another takes it, or the member leaves the screen.
 */
export default function useSoundTurn(onLost) {
  const navigation = useNavigation();
  const own = useRef();

  useLayoutEffect(() => {
    own.current = onLost;
  });

  // A layout effect ends before expo-audio releases its recorder, which must be stopped first.
  useLayoutEffect(() => {
    function giveUp() {
      if (holder !== own) return;
      holder = undefined;
      own.current();
    }
    const stopListening = navigation.addListener('blur', giveUp);
    return () => {
      stopListening();
      giveUp();
    };
  }, [navigation]);

  return async function take({ allowsRecording = false } = {}) {
    const previous = holder;
    holder = own;
    if (previous !== own) await previous?.current();
    await setAudioModeAsync({
      allowsRecording,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  };
}
