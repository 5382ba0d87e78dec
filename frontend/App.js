import './src/config/validation';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { pushChannel as devicePushChannel } from './src/channels/push';
import { serverUrl as configuredServerUrl } from './src/config/server';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { ThemeProvider } from './src/context/ThemeContext';
import Navigation from './src/navigation';
import { openStore } from './src/store';

export default function App({ serverUrl = configuredServerUrl, pushChannel = devicePushChannel }) {
  const [store, setStore] = useState();
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });

  useEffect(() => {
    const opening = openStore({ serverUrl, pushChannel });
    opening.then(setStore);
    return () => opening.then((opened) => opened.close());
  }, [serverUrl, pushChannel]);

  // A browser swaps the font in when it arrives, so a slow link does not hold the page back.
  const canDraw = fontsLoaded || fontError || Platform.OS === 'web';
  if (!store || !canDraw) return null;

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <FeedbackProvider>
            <Navigation />
          </FeedbackProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
