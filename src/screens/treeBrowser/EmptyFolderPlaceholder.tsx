import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import type { FolderId } from '../../domain/treeNode';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import type { AppNavigation } from '../AppRouteParams';
import { createNewNoteParams } from '../routeBuilders';

interface EmptyFolderPlaceholderProps {
  folderId: FolderId;
}

export function EmptyFolderPlaceholder({ folderId }: EmptyFolderPlaceholderProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const isRoot = folderId === null;
  return (
    <EmptyPlaceholder
      icon={isRoot ? FolderTree : FolderOpen}
      title={isRoot ? BROWSER_STRINGS.emptyRoot : BROWSER_STRINGS.emptyFolder}
      message={isRoot ? BROWSER_STRINGS.emptyRootHint : BROWSER_STRINGS.emptyFolderHint}
    >
      <ActionButton
        icon={Plus}
        label={NODE_STRINGS.newNote}
        onPress={() => navigation.navigate('NodeEditor', createNewNoteParams(folderId))}
      />
      {isRoot && (
        <ActionButton
          appearance="plain"
          label={BROWSER_STRINGS.importFromFile}
          onPress={() => navigation.navigate('ImportReview')}
        />
      )}
    </EmptyPlaceholder>
  );
}
