import type { HapticEffect, Haptics } from '../../src/adapters/haptics';
import type { KeepAwake } from '../../src/adapters/keepAwake';
import type { LocalFile } from '../../src/adapters/localFile';
import {
  buildDirectionsUrl,
  type MapDirections,
} from '../../src/adapters/mapDirections';
import type { Sharing } from '../../src/adapters/sharing';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    playEffect(effect) {
      playedEffects.push(effect);
    },
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isScreenKeptOn(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol('keep-awake lock');
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
    isScreenKeptOn: () => locks.size > 0,
  };
}

export interface FakeMapDirections extends MapDirections {
  /** The links as iOS would open them. */
  openedUrls: string[];
}

export function createFakeMapDirections(): FakeMapDirections {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openDirections(destination) {
      openedUrls.push(buildDirectionsUrl('ios', destination));
    },
  };
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: LocalFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: LocalFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
