import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import useView from '../../hooks/useView';

/** Walks one form through `steps`, checking each step's `fields` before leaving it. */
export default function useSteps(form, steps) {
  const names = steps.map(({ name }) => name);
  const [step, showStep] = useView('step', names);
  const index = names.indexOf(step);
  const back = () => showStep(names[index - 1]);
  const isFocused = useIsFocused();
  const { watch, clearErrors } = form;

  // By itself the form would drop a corrected field's error only after its first submit.
  useEffect(
    () => watch((values, { name, type }) => type === 'change' && clearErrors(name)).unsubscribe,
    [watch, clearErrors],
  );

  const onHardwareBack = useEffectEvent(back);
  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0 || !isFocused) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onHardwareBack();
      return true;
    });
    return () => listener.remove();
  }, [index, isFocused]);

  return {
    index,
    back,
    async next() {
      if (await form.trigger(steps[index].fields, { shouldFocus: true }))
        showStep(names[index + 1]);
    },
  };
}
