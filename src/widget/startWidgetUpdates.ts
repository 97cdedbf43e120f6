import { getChildIds } from '../domain/nodeTree';
import type { AppStores } from '../stores/createAppStores';
import { WIDGET_STRINGS } from '../strings/widgetStrings';
import type { WidgetUpdater } from './createWidgetUpdater';

const MAX_SORTED_NODES_PER_EDIT = 1000;

/** Keeps widgets current for the life of the process. Android suspends timers, so it uses none. */
export function startWidgetUpdates(
  { services, lock, notices, settings, startup, tree }: AppStores,
  updater: WidgetUpdater,
): void {
  function requestUpdate(): void {
    updater.updateWidgets().catch(() => notices.getState().showError(WIDGET_STRINGS.updateFailed));
  }

  tree.subscribe(({ notebook }) => {
    // Ordering a sorted root visits all its children, so a large one waits until the user leaves.
    const isDeferred =
      services.appLifecycle.getState() === 'active' &&
      settings.getState().settings.rootChildSort !== 'manual' &&
      getChildIds(notebook.tree, null).length > MAX_SORTED_NODES_PER_EDIT;
    if (!isDeferred) requestUpdate();
  });
  settings.subscribe((state, previousState) => {
    if (state.settings.rootChildSort !== previousState.settings.rootChildSort) requestUpdate();
  });
  lock.subscribe((state, previousState) => {
    if (state.hasPassword !== previousState.hasPassword) requestUpdate();
  });
  startup.subscribe((state, previousState) => {
    if (state.status !== previousState.status) requestUpdate();
  });
  services.appLifecycle.subscribe(requestUpdate);
}
