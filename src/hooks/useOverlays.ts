import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface OverlayControls {
  /** Shows a dialog or a sheet in place of any other. Its props are fixed; it reads stores itself. */
  openOverlay: (overlay: ReactElement) => void;
  closeOverlay: () => void;
}

export const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlays(): OverlayControls {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
