import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/controls/ActionButton';
import { FormChoiceRow } from '../../components/form/FormChoiceRow';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { BottomBar } from '../../components/layout/BottomBar';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StandaloneHeader } from '../../components/layout/StandaloneHeader';
import { ErrorText } from '../../components/text/ErrorText';
import { resolveFolderId } from '../../domain/nodeTree';
import { WIDGET_MODES, type WidgetConfig } from '../../domain/widgetConfig';
import { useAppStores } from '../../hooks/useAppStores';
import { useTreeNode, useTreeStore } from '../../hooks/useTreeStore';
import type { StoredWidgetConfig } from '../../stores/createWidgetConfigStore';
import { formatFolderTitle, formatShortTitle, NODE_STRINGS } from '../../strings/nodeStrings';
import { WIDGET_CONFIG_STRINGS } from '../../strings/widgetStrings';
import { WidgetTargetPicker } from './WidgetTargetPicker';

export interface WidgetConfigFormProps {
  widgetId: string;
  storedConfig: StoredWidgetConfig;
  onSave: (config: WidgetConfig) => Promise<void>;
  onCancel: () => void;
}

export function WidgetConfigForm({
  widgetId,
  storedConfig,
  onSave,
  onCancel,
}: WidgetConfigFormProps): ReactElement {
  const initialConfig = storedConfig === 'unreadable' ? null : storedConfig;
  const [mode, setMode] = useState(initialConfig?.mode ?? 'list');
  const [nodeIdsByMode, setNodeIdsByMode] = useState({ [mode]: initialConfig?.nodeId });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(
    initialConfig === null ? WIDGET_CONFIG_STRINGS.readFailed : null,
  );
  const hasPassword = useStore(useAppStores().lock, (state) => state.hasPassword);
  const { tree } = useTreeStore((state) => state).notebook;

  const chosenNodeId = nodeIdsByMode[mode] ?? null;
  // The stored choice can have been deleted since.
  const node = useTreeNode(mode === 'newNote' ? resolveFolderId(tree, chosenNodeId) : chosenNodeId);
  const nodeId = node?.id ?? null;

  function selectNode(selectedId: string | null): void {
    setNodeIdsByMode({ ...nodeIdsByMode, [mode]: selectedId });
    setIsPickerOpen(false);
  }

  function saveConfig(): void {
    setIsSaving(true);
    setErrorMessage(null);
    onSave({ widgetId, mode, nodeId }).catch(() => {
      setErrorMessage(WIDGET_CONFIG_STRINGS.saveFailed);
      setIsSaving(false);
    });
  }

  if (isPickerOpen) {
    return (
      <WidgetTargetPicker
        kind={mode === 'editNote' ? 'note' : 'folder'}
        currentNodeId={nodeId}
        onSelect={selectNode}
        onCancel={() => setIsPickerOpen(false)}
      />
    );
  }

  const footer = (
    <BottomBar layout="actions">
      {errorMessage !== null && <ErrorText message={errorMessage} />}
      <ActionButton
        label={WIDGET_CONFIG_STRINGS.save}
        disabled={isSaving || (mode === 'editNote' && nodeId === null)}
        onPress={saveConfig}
      />
    </BottomBar>
  );
  return (
    <ScreenFrame hasHeader={false} footer={footer}>
      <StandaloneHeader title={WIDGET_CONFIG_STRINGS.title} onCancel={onCancel} />
      <PageScrollView>
        <FormSection
          title={WIDGET_CONFIG_STRINGS.modeSection}
          footnote={
            hasPassword ? WIDGET_CONFIG_STRINGS.titlesLocked : WIDGET_CONFIG_STRINGS.titlesVisible
          }
        >
          {WIDGET_MODES.map((option) => (
            <FormChoiceRow
              key={option}
              {...WIDGET_CONFIG_STRINGS.modes[option]}
              isSelected={option === mode}
              onSelect={() => setMode(option)}
            />
          ))}
        </FormSection>
        {mode === 'editNote' && (
          <FormSection
            title={WIDGET_CONFIG_STRINGS.noteSection}
            footnote={tree.nodesById.size === 0 ? WIDGET_CONFIG_STRINGS.noNotes : undefined}
          >
            <FormRow
              icon={FileText}
              label={NODE_STRINGS.kindNames.note}
              value={node ? formatShortTitle(node) : WIDGET_CONFIG_STRINGS.choose}
              onPress={() => setIsPickerOpen(true)}
            />
          </FormSection>
        )}
        {mode === 'newNote' && (
          <FormSection title={WIDGET_CONFIG_STRINGS.folderSection}>
            <FormRow
              icon={Folder}
              label={NODE_STRINGS.kindNames.folder}
              value={formatFolderTitle(tree, nodeId)}
              onPress={() => setIsPickerOpen(true)}
            />
          </FormSection>
        )}
      </PageScrollView>
    </ScreenFrame>
  );
}
