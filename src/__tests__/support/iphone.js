// The native side of the phone that screen tests run on.
import { DeviceEventEmitter } from 'react-native';

export const iphone = { drive: null, keychain: new Map(), online: true };

export const networkState = () => ({ type: iphone.online ? 'wifi' : 'none', isConnected: iphone.online });

export function setOnline(online) {
  iphone.online = online;
  if (iphone.drive) iphone.drive.online = online;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
}

export function resetIphone() {
  iphone.drive = null;
  iphone.keychain.clear();
  setOnline(true);
}
