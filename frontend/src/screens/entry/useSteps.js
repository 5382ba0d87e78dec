import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Walks one form through `steps`, checking each step's `fields` before leaving it. */
export default function useSteps(form, steps) {
  const [index, setIndex] = useState(0);
  const isFocused = useIsFocused();
  const { watch, clearErrors } = form;

  // By itself the form would drop a corrected field's error only after its first submit.
  useEffect(
    () => watch((values, { name, type }) => type === 'change' && clearErrors(name)).unsubscribe,
    [watch, clearErrors],
  );

  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0 || !isFocused) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => listener.remove();
  }, [index, isFocused]);

  return {
    index,
    back: () => setIndex(index - 1),
    async next() {
      if (await form.trigger(steps[index].fields, { shouldFocus: true })) setIndex(index + 1);
    },
  };
}
