import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StandaloneHeader } from '../../components/layout/StandaloneHeader';
import { NodePicker } from '../../components/outline/NodePicker';
import type { NodeKind } from '../../domain/treeNode';
import { WIDGET_CONFIG_STRINGS } from '../../strings/widgetStrings';

interface WidgetTargetPickerProps {
  kind: NodeKind;
  currentNodeId: string | null;
  onSelect: (nodeId: string | null) => void;
  onCancel: () => void;
}

export function WidgetTargetPicker({
  kind,
  currentNodeId,
  onSelect,
  onCancel,
}: WidgetTargetPickerProps): ReactElement {
  return (
    <ScreenFrame hasHeader={false}>
      <StandaloneHeader title={WIDGET_CONFIG_STRINGS.pickerTitles[kind]} onCancel={onCancel} />
      <NodePicker
        selectableKind={kind}
        currentFolderId={currentNodeId}
        hint={WIDGET_CONFIG_STRINGS.pickerHints[kind]}
        onSelect={onSelect}
      />
    </ScreenFrame>
  );
}
