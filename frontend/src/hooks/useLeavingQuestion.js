import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

const questions = new Set();

/** For a screen that is about to change what it shows without navigating. */
export async function mayLeave(navigation) {
  const question = [...questions].find((one) => one.navigation === navigation);
  return !question || question.agrees();
}

/** While `isAtStake`, the member leaves the screen or the page only once `agrees` says so. */
export default function useLeavingQuestion(isAtStake, agrees) {
  const navigation = useNavigation();

  usePreventRemove(isAtStake, async ({ data }) => {
    if (await agrees(data.action)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isAtStake) return undefined;
    const question = { navigation, agrees };
    const askInBrowser = (event) => event.preventDefault();
    questions.add(question);
    globalThis.addEventListener?.('beforeunload', askInBrowser);
    return () => {
      questions.delete(question);
      globalThis.removeEventListener?.('beforeunload', askInBrowser);
    };
  }, [isAtStake, navigation, agrees]);
}
