import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google server. The app makes no HTTP calls.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;

/** iOS tells a suspended app nothing, so what NetInfo last heard can be stale. */
export const refreshNetwork = () => NetInfo.refresh();

export const onNetworkChange = (listener: () => void) => NetInfo.addEventListener(listener);
