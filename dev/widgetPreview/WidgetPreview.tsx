import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useColorScheme } from 'react-native';
import type { WidgetConfig, WidgetMode } from '../../src/domain/widgetConfig';
import { AppStoresContext } from '../../src/hooks/useAppStores';
import { AppearanceProvider } from '../../src/providers/AppearanceProvider';
import { AppProviders, type AppRootProps } from '../../src/providers/AppProviders';
import type { AppStores } from '../../src/stores/createAppStores';
import { COLOR_TOKENS } from '../../src/theme/colorTokens';
import { buildWidgetContent } from '../../src/widget/buildWidgetContent';
import { WidgetConfigForm } from '../../src/widget/configuration/WidgetConfigForm';
import { WidgetView } from '../../src/widget/views/WidgetView';
import type { WidgetSize } from '../../src/widget/widgetLayout';
import { WidgetElement } from './WidgetElement';

const WALLPAPER_COLORS = { light: '#C5C8E6', dark: '#33365A' };

interface PlacedWidget extends WidgetConfig {
  readonly size: WidgetSize;
}

function createSampleWidgets({ tree }: AppStores): PlacedWidget[] {
  const nodes = [...tree.getState().notebook.tree.nodesById.values()];
  const noteId = nodes.find((node) => node.isList)?.id ?? 'deleted-note';
  const folderId = nodes.find((node) => node.kind === 'folder')?.id ?? null;
  const samples: [mode: WidgetMode, nodeId: string | null, width: number, height: number][] = [
    ['list', null, 350, 232],
    ['editNote', noteId, 168, 152],
    ['newNote', null, 168, 152],
    ['editNote', 'deleted-note', 350, 68],
    ['editNote', noteId, 168, 90],
    ['list', null, 168, 90],
    ['newNote', folderId, 168, 68],
    ['editNote', 'deleted-note', 168, 68],
    ['list', null, 350, 56],
    ['list', null, 110, 40],
    ['editNote', noteId, 110, 40],
    ['newNote', null, 110, 40],
  ];
  return samples.map(([mode, nodeId, width, height], index) => ({
    widgetId: String(index + 1),
    mode,
    nodeId,
    size: { width, height },
  }));
}

/** A home screen of widgets over loaded stores. Pressing one opens its configuration. */
export function WidgetPreview({ services, stores }: AppRootProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [widgets, setWidgets] = useState(() => createSampleWidgets(stores));
  const [openWidget, setOpenWidget] = useState<PlacedWidget | null>(null);

  function saveConfig(config: WidgetConfig): Promise<void> {
    setWidgets(
      widgets.map((widget) => (widget === openWidget ? { ...widget, ...config } : widget)),
    );
    setOpenWidget(null);
    return Promise.resolve();
  }

  function renderWidget(widget: PlacedWidget): ReactElement {
    const { widgetId, size } = widget;
    const content = buildWidgetContent(stores, widget, size, COLOR_TOKENS[scheme]);
    return (
      <Pressable
        key={widgetId}
        role="button"
        aria-label={`Widget ${widgetId}`}
        style={size}
        onPress={() => setOpenWidget(widget)}
      >
        <WidgetElement element={<WidgetView content={content} size={size} />} />
      </Pressable>
    );
  }

  if (openWidget !== null) {
    return (
      <AppProviders services={services} stores={stores}>
        <WidgetConfigForm
          widgetId={openWidget.widgetId}
          storedConfig={openWidget}
          onSave={saveConfig}
          onCancel={() => setOpenWidget(null)}
        />
      </AppProviders>
    );
  }
  return (
    <AppStoresContext value={stores}>
      <AppearanceProvider>
        <ScrollView
          style={{ backgroundColor: WALLPAPER_COLORS[scheme] }}
          contentContainerStyle={styles.grid}
        >
          {widgets.map(renderWidget)}
        </ScrollView>
      </AppearanceProvider>
    </AppStoresContext>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: 350,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 14,
    paddingVertical: 24,
  },
});
