import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { WarningBanner } from '../../components/feedback/WarningBanner';
import { FormChoiceRow } from '../../components/form/FormChoiceRow';
import { FormSection } from '../../components/form/FormSection';
import { BottomBar } from '../../components/layout/BottomBar';
import { IconTile } from '../../components/layout/IconTile';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { NodeTile } from '../../components/nodes/NodeTile';
import type { TimeSlicer } from '../../domain/timeSlicer';
import { useAppStores } from '../../hooks/useAppStores';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { useTreeNode } from '../../hooks/useTreeStore';
import { EXPORT_FORMATS, type ExportFormat } from '../../stores/transfer/exportFormats';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { formatNodeTitle, NODE_STRINGS } from '../../strings/nodeStrings';
import { EXPORT_STRINGS } from '../../strings/transferStrings';
import { HUES } from '../../theme/hues';
import type { AppScreenProps } from '../AppRouteParams';

const FORMAT_NAMES = Object.keys(EXPORT_FORMATS) as ExportFormat[];

export function ExportScreen({ route }: AppScreenProps<'Export'>): ReactElement {
  const { nodeId } = route.params;
  const { services, exportActions } = useAppStores();
  const node = useTreeNode(nodeId);
  const [format, setFormat] = useState<ExportFormat>('treenotes');
  const summary = useSlicedResult(
    useCallback(
      (slicer: TimeSlicer) => exportActions.summarizeExport(nodeId, slicer),
      [exportActions, nodeId],
    ),
  );
  const isDisabled = summary === null || summary.nodeCount === 0;

  return (
    <ScreenFrame
      footer={
        <BottomBar layout="actions">
          {services.externalStorage !== null && (
            <ActionButton
              appearance="tinted"
              icon={FolderDown}
              label={EXPORT_STRINGS.saveToDirectory}
              disabled={isDisabled}
              onPress={() =>
                void exportActions.exportNotes({ nodeId, format, destination: 'directory' })
              }
            />
          )}
          <ActionButton
            icon={Share}
            label={EXPORT_STRINGS.share}
            disabled={isDisabled}
            onPress={() =>
              void exportActions.exportNotes({ nodeId, format, destination: 'shareSheet' })
            }
          />
        </BottomBar>
      }
    >
      <ScreenHeader title={EXPORT_STRINGS.title} />
      <PageScrollView>
        {summary?.exceedsImportLimits && (
          <WarningBanner
            title={EXPORT_STRINGS.overLimitTitle}
            message={EXPORT_STRINGS.overLimit}
            actions={[]}
          />
        )}
        <SummaryCard
          tile={
            node ? (
              <NodeTile node={node} />
            ) : (
              <IconTile icon={FolderTree} color={HUES.blue.accent} />
            )
          }
          title={node ? formatNodeTitle(node) : EXPORT_STRINGS.allNotes}
          details={
            summary ? NODE_STRINGS.formatItemCount(summary.nodeCount) : COMMON_STRINGS.loading
          }
        />
        <FormSection title={EXPORT_STRINGS.format} footnote={EXPORT_STRINGS.unprotected}>
          {FORMAT_NAMES.map((option) => (
            <FormChoiceRow
              key={option}
              label={EXPORT_STRINGS.formats[option].name}
              details={EXPORT_STRINGS.formats[option].details}
              isSelected={option === format}
              onSelect={() => setFormat(option)}
            />
          ))}
        </FormSection>
      </PageScrollView>
    </ScreenFrame>
  );
}
