import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { FormChoiceRow } from '../../components/form/FormChoiceRow';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { BottomBar } from '../../components/layout/BottomBar';
import { IconTile } from '../../components/layout/IconTile';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { ConfirmationModal } from '../../components/overlays/ConfirmationModal';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { useNodeCount } from '../../hooks/useTreeStore';
import type { ImportMode } from '../../stores/transfer/createImportApplier';
import type { ValidatedFile } from '../../stores/transfer/createImportStore';
import { formatFileSize } from '../../strings/formatFileSize';
import { IMPORT_STRINGS } from '../../strings/transferStrings';
import { HUES } from '../../theme/hues';
import { FigureTiles } from './FigureTiles';

interface ValidatedFileReviewProps {
  file: ValidatedFile;
}

export function ValidatedFileReview({
  file: { fileName, sizeBytes, notebook },
}: ValidatedFileReviewProps): ReactElement {
  const { imports } = useAppStores();
  const { openOverlay } = useOverlays();
  const currentNodeCount = useNodeCount();
  const [mode, setMode] = useState<ImportMode>('merge');

  const origin =
    notebook.exportedAt === null
      ? IMPORT_STRINGS.sources[notebook.format].name
      : IMPORT_STRINGS.formatExported(notebook.exportedAt);
  const mergeHint = IMPORT_STRINGS.formatMergeHint(
    IMPORT_STRINGS.formatFolderTitle(new Date().toISOString()),
  );
  const replaceHint = IMPORT_STRINGS.formatReplaceHint(currentNodeCount);
  const formatAction =
    mode === 'merge' ? IMPORT_STRINGS.formatMergeAction : IMPORT_STRINGS.formatReplaceAction;
  const replacesNotes = mode === 'replaceAll' && currentNodeCount > 0;

  function importFile(): void {
    void imports.getState().importFile(mode);
  }

  function confirmReplace(): void {
    openOverlay(
      <ConfirmationModal
        title={IMPORT_STRINGS.replaceQuestion}
        message={replaceHint}
        confirmLabel={IMPORT_STRINGS.replaceAll}
        onConfirm={importFile}
      />,
    );
  }

  return (
    <>
      <PageScrollView>
        <SummaryCard
          tile={<IconTile icon={FileCheck} color={HUES.green.accent} />}
          title={fileName}
          details={`${origin} · ${formatFileSize(sizeBytes)}`}
        />
        <FigureTiles notebook={notebook} />
        {notebook.warnings.length > 0 && (
          <FormSection title={IMPORT_STRINGS.warnings}>
            {notebook.warnings.map((warning, index) => (
              <FormRow key={index} icon={Info} label={warning} />
            ))}
          </FormSection>
        )}
        <FormSection title={IMPORT_STRINGS.howToImport}>
          <FormChoiceRow
            label={IMPORT_STRINGS.merge}
            details={mergeHint}
            isSelected={mode === 'merge'}
            onSelect={() => setMode('merge')}
          />
          <FormChoiceRow
            label={IMPORT_STRINGS.replaceAll}
            details={replaceHint}
            isSelected={mode === 'replaceAll'}
            onSelect={() => setMode('replaceAll')}
          />
        </FormSection>
      </PageScrollView>
      <BottomBar layout="actions">
        <ActionButton
          appearance={replacesNotes ? 'danger' : 'filled'}
          label={formatAction(notebook.nodes.length)}
          onPress={replacesNotes ? confirmReplace : importFile}
        />
      </BottomBar>
    </>
  );
}
