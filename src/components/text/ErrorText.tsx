import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string;
  isAnnounced?: boolean;
}

export function ErrorText({ message, isAnnounced = true }: ErrorTextProps): ReactElement {
  useAnnouncement(isAnnounced ? message : null);
  return (
    <AppText role="alert" variant="footnote" tone="dangerLabel">
      {message}
    </AppText>
  );
}
