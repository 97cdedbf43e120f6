import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LoadingIndicator } from '../components/feedback/LoadingIndicator';
import { useAppStores } from '../hooks/useAppStores';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';

interface StartupGateProps {
  children: ReactNode;
}

/** Mounts its children only once the notebook has loaded, so a failed read never looks empty. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const status = useStore(useAppStores().startup, (state) => state.status);
  if (status === 'loading') return <LoadingIndicator />;
  return status === 'ready' ? children : <RecoveryScreen />;
}
