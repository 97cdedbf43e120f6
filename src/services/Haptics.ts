export type HapticEffect = 'dragPickup' | 'tick' | 'error';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
