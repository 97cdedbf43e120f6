import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Folder from 'lucide-react-native/icons/folder';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { FormSwitchRow } from '../../components/form/FormSwitchRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { LIST_SORTS } from '../../domain/treeNode';
import { useTreeStore } from '../../hooks/useTreeStore';
import type { EditorSession } from '../../stores/editor/createEditorSession';
import { PROPERTIES_STRINGS } from '../../strings/editorStrings';
import { formatDayAndTime } from '../../strings/formatDate';
import { formatFolderPath } from '../../strings/nodeStrings';
import { useEditedNode } from './useEditorSession';

const MAX_PATH_FOLDER_COUNT = 5;

interface PropertiesSheetProps {
  session: EditorSession;
}

export function PropertiesSheet({ session }: PropertiesSheetProps): ReactElement {
  const node = useEditedNode(session);
  const path = useTreeStore(({ notebook }) =>
    formatFolderPath(notebook.tree, node.parentId, MAX_PATH_FOLDER_COUNT),
  );
  const { saveFields } = session.editedNode;
  return (
    <BottomSheet title={PROPERTIES_STRINGS.title} hasMargins={false}>
      <FormSection>
        {node.isList && (
          <FormRow
            icon={ArrowDownUp}
            label={PROPERTIES_STRINGS.listSorting}
            control={
              <SegmentedControl
                label={PROPERTIES_STRINGS.listSorting}
                options={LIST_SORTS}
                value={node.listSort}
                formatOption={(option) => PROPERTIES_STRINGS.listSorts[option]}
                onChange={(listSort) => saveFields({ listSort })}
              />
            }
          />
        )}
        {node.isList && (
          <FormSwitchRow
            icon={Eye}
            label={PROPERTIES_STRINGS.showModified}
            isOn={node.showModified}
            onChange={(showModified) => saveFields({ showModified })}
          />
        )}
        <FormRow
          icon={Clock}
          label={PROPERTIES_STRINGS.modified}
          value={formatDayAndTime(node.modifiedAt)}
        />
        <FormRow
          icon={CalendarPlus}
          label={PROPERTIES_STRINGS.created}
          value={formatDayAndTime(node.createdAt)}
        />
        <FormRow icon={Folder} label={PROPERTIES_STRINGS.location} value={path} />
        <FormRow
          icon={Type}
          label={PROPERTIES_STRINGS.length}
          value={PROPERTIES_STRINGS.formatLength(node.body.length)}
        />
      </FormSection>
    </BottomSheet>
  );
}
