import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { useFonts } from 'expo-font';
import { Text } from 'react-native';

/** A phone does not slant a loaded font, so italics need Inter's own italic faces. */
export default function Italic({ bold, children }) {
  const [loaded] = useFonts({ Inter_400Regular_Italic, Inter_700Bold_Italic });
  const fontFamily = bold ? 'Inter_700Bold_Italic' : 'Inter_400Regular_Italic';
  return <Text style={loaded ? { fontFamily } : { fontStyle: 'italic' }}>{children}</Text>;
}
