export type HapticEffect =
  'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
