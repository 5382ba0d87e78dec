import App from '@chalkbridge/frontend/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { fireOnArrival } from './push/fireOnArrival';
import { localPushChannel } from './push/localPushChannel';

// The server runs on the computer that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri ?? globalThis.location.host}`);
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

function DevelopmentApp() {
  return <App serverUrl={serverUrl} pushChannel={localPushChannel} />;
}

fireOnArrival(localPushChannel);
registerRootComponent(DevelopmentApp);
