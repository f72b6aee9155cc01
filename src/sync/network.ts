import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google server. The app makes no HTTP calls.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;

export const onNetworkChange = (listener: () => void) => NetInfo.addEventListener(listener);
