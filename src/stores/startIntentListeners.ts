import { isIncomingShareUrl, parseAppLink } from '../domain/appLink';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStores } from './createAppStores';

/** Receives deep links, app shortcuts and shares. It runs while the app is loading or locked too. */
export function startIntentListeners({ services, links, incomingShare }: AppStores): Unsubscribe {
  const { receiveShare } = incomingShare.getState();

  function handleUrl(url: string): void {
    if (isIncomingShareUrl(url)) void receiveShare();
    else links.getState().queueLink(parseAppLink(url));
  }

  const subscriptions = [
    services.appLifecycle.subscribe((state) => {
      if (state === 'active') void receiveShare();
    }),
  ];
  for (const linkSource of [services.deepLinks, services.appShortcuts]) {
    subscriptions.push(linkSource.subscribe(handleUrl));
    const initialUrl = linkSource.takeInitialUrl();
    if (initialUrl !== null) handleUrl(initialUrl);
  }
  void receiveShare();

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
