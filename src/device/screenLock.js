import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const screenLock = {
  /** @returns A function that lets the screen lock again. */
  preventAutoLock() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
