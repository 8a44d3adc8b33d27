import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keepAwake';

const locks = new Set<symbol>();

export const keepAwake: KeepAwake = {
  acquireLock() {
    const lock = Symbol('keep-awake lock');
    locks.add(lock);
    activateKeepAwake();
    return () => {
      locks.delete(lock);
      if (locks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
