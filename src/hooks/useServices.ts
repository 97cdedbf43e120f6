import { createContext } from 'react';
import type { UiServices } from '../services/AppServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<UiServices | null>(null);

export function useServices(): UiServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
