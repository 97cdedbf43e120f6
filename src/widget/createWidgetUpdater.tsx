import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import { createTaskQueue } from '../storage/createTaskQueue';
import type { AppStores } from '../stores/createAppStores';
import type { StoredWidgetConfig, WidgetConfigStore } from '../stores/createWidgetConfigStore';
import { COLOR_TOKENS } from '../theme/colorTokens';
import { buildWidgetContent } from './buildWidgetContent';
import { WidgetView } from './views/WidgetView';
import type { WidgetContent } from './WidgetContent';
import type { WidgetSize } from './widgetLayout';

// The name of the widget in app.config.ts.
const WIDGET_NAME = 'Notes';

interface Drawing {
  readonly size: WidgetSize;
  readonly light: WidgetContent;
  readonly dark: WidgetContent;
}

export interface WidgetUpdater {
  /** Draws each widget whose content or size differs from its last drawing. */
  updateWidgets: () => Promise<void>;
  /** Makes the next update draw the widget even if nothing has changed. */
  invalidateWidget: (widgetId: number) => void;
}

/** The only code that draws widgets. Updates run one at a time, so the newest state is drawn last. */
export function createWidgetUpdater(
  stores: AppStores,
  configStore: WidgetConfigStore,
): WidgetUpdater {
  const enqueueTask = createTaskQueue();
  const drawingJsonByWidgetId = new Map<number, string>();
  let queuedUpdate: Promise<void> | null = null;

  function buildDrawing(config: StoredWidgetConfig, { width, height }: WidgetSize): Drawing {
    const size = { width, height };
    return {
      size,
      light: buildWidgetContent(stores, config, size, COLOR_TOKENS.light),
      dark: buildWidgetContent(stores, config, size, COLOR_TOKENS.dark),
    };
  }

  async function updateWidget(widgetInfo: WidgetInfo): Promise<void> {
    const { widgetId } = widgetInfo;
    const config = await configStore.readConfig(String(widgetId));
    if (JSON.stringify(buildDrawing(config, widgetInfo)) === drawingJsonByWidgetId.get(widgetId)) {
      return;
    }

    try {
      await requestWidgetUpdateById({
        widgetName: WIDGET_NAME,
        widgetId,
        renderWidget: (currentInfo) => {
          // Built again: a password can be set during the native call that precedes this callback.
          const drawing = buildDrawing(config, currentInfo);
          drawingJsonByWidgetId.set(widgetId, JSON.stringify(drawing));
          return {
            light: <WidgetView content={drawing.light} size={drawing.size} />,
            dark: <WidgetView content={drawing.dark} size={drawing.size} />,
          };
        },
      });
    } catch (error) {
      drawingJsonByWidgetId.delete(widgetId);
      throw error;
    }
  }

  async function runUpdate(): Promise<void> {
    queuedUpdate = null;
    if (stores.startup.getState().status === 'loading') return;
    const widgetInfos = await getWidgetInfo(WIDGET_NAME);
    await Promise.all(widgetInfos.map(updateWidget));
  }

  return {
    updateWidgets: () => (queuedUpdate ??= enqueueTask(runUpdate)),
    invalidateWidget: (widgetId) => void drawingJsonByWidgetId.delete(widgetId),
  };
}
