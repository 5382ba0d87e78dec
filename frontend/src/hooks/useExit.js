import { useNavigation } from '@react-navigation/native';

/**
 * The ways off a screen once its write is done. On a slow link the member may have gone elsewhere
 * by then, and the navigator would close whichever screen is on top.
 */
export default function useExit() {
  const navigation = useNavigation();
  const ifStillHere =
    (way) =>
    (...place) => {
      if (navigation.isFocused()) navigation[way](...place);
    };
  return {
    goBack: ifStillHere('goBack'),
    popTo: ifStillHere('popTo'),
    replace: ifStillHere('replace'),
  };
}
