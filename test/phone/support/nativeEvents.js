import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

function emitNativeEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
}

/** @param appState `active`, `inactive` or `background`. */
export function setAppState(appState) {
  emitNativeEvent('appStateDidChange', { app_state: appState });
}

export function pressDevMenuItem(title) {
  emitNativeEvent('didPressMenuItem', { title });
}

/** @param type A Notifee `EventType`. */
export function emitNotificationEvent(type, notification) {
  emitNativeEvent('app.notifee.notification-event', {
    type,
    detail: { notification },
  });
}
