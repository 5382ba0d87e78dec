import './src/config/validation';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { pushChannel as devicePushChannel } from './src/channels/push';
import { serverUrl as configuredServerUrl } from './src/config/server';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { ThemeProvider } from './src/context/ThemeContext';
import Navigation from './src/navigation';
import { openStore } from './src/store';
import { useTypefaces } from './src/styles/typefaces';

export default function App({ serverUrl = configuredServerUrl, pushChannel = devicePushChannel }) {
  const [store, setStore] = useState();
  const canDraw = useTypefaces();

  useEffect(() => {
    const opening = openStore({ serverUrl, pushChannel });
    opening.then(setStore);
    return () => opening.then((opened) => opened.close());
  }, [serverUrl, pushChannel]);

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
