import FileText from 'lucide-react-native/icons/file-text';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListTree from 'lucide-react-native/icons/list-tree';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { IMPORT_STRINGS } from '../../strings/transferStrings';

const SOURCES = [
  { ...IMPORT_STRINGS.sources.treenotes, icon: FolderTree },
  { ...IMPORT_STRINGS.sources.markdown, icon: FileText },
  { ...IMPORT_STRINGS.sources.keep, icon: Lightbulb },
  { ...IMPORT_STRINGS.sources.enex, icon: NotebookPen },
  { ...IMPORT_STRINGS.sources.opml, icon: ListTree },
];

export function ImportSources(): ReactElement {
  return (
    <FormSection title={IMPORT_STRINGS.sourcesTitle} footnote={IMPORT_STRINGS.intro}>
      {SOURCES.map(({ name, details, icon }) => (
        <FormRow key={name} icon={icon} label={name} details={details} />
      ))}
    </FormSection>
  );
}
