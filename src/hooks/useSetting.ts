import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { useAppStores } from './useAppStores';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useAppStores();
  const value = useStore(settings, (state) => state.settings[name]);
  return [value, (newValue) => settings.getState().updateSettings({ [name]: newValue })];
}
