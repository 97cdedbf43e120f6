export const WIDGET_MODES = ['list', 'editNote', 'newNote'] as const;

export type WidgetMode = (typeof WIDGET_MODES)[number];

export interface WidgetConfig {
  readonly widgetId: string;
  readonly mode: WidgetMode;
  /** The note in "editNote" mode. The folder in "newNote" mode, where null is the root. */
  readonly nodeId: string | null;
}
