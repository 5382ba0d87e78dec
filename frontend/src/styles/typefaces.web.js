import { Asset } from 'expo-asset';
import faces from '../../fonts/faces.generated';

export { Ionicons } from '@react-native-vector-icons/ionicons/static';

// A browser fetches each file only when a character on screen needs it.
for (const [family, file, descriptors] of faces)
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));

/** A browser swaps a font in when it arrives, so a slow link does not hold the page back. */
export const useTypefaces = () => true;
