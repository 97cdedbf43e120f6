import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { AppText } from '../../components/text/AppText';
import type { FolderId } from '../../domain/treeNode';
import { getPathNodes } from '../../domain/treeTraversal';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { formatNodeTitle } from '../../strings/nodeStrings';
import { MIN_TOUCH_SIZE, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppNavigation } from '../AppRouteParams';
import { useFolderNavigation } from '../useFolderNavigation';

// The levels above these are reached through "…", which opens the outline.
const MAX_FOLDER_COUNT = 3;

interface BreadcrumbProps {
  folderId: FolderId;
}

export function Breadcrumb({ folderId }: BreadcrumbProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const jumpToFolder = useFolderNavigation();
  const folders = useTreeStore(
    useShallow(({ notebook }) => getPathNodes(notebook.tree, folderId, MAX_FOLDER_COUNT)),
  );
  const currentFolder = folders.at(-1);
  const isShortened = folders[0] !== undefined && folders[0].parentId !== null;
  // "…" takes the width of one folder.
  const linkedFolders = folders.slice(isShortened ? 1 : 0, -1);

  function renderLink(key: string, text: string, onPress: () => void, label = text): ReactElement {
    return (
      <Fragment key={key}>
        <TouchTarget
          role="link"
          label={label}
          style={[styles.link, key !== 'root' && styles.shrinkable]}
          onPress={onPress}
        >
          <AppText variant="heading" tone="linkLabel" numberOfLines={1}>
            {text}
          </AppText>
        </TouchTarget>
        {/* Android ignores pointerEvents on text. */}
        <View aria-hidden style={styles.separator}>
          <AppText variant="heading" tone="secondaryLabel">
            {' › '}
          </AppText>
        </View>
      </Fragment>
    );
  }

  return (
    <View role="navigation" aria-label={BROWSER_STRINGS.breadcrumb} style={styles.breadcrumb}>
      {currentFolder && renderLink('root', COMMON_STRINGS.root, () => jumpToFolder(null))}
      {isShortened &&
        renderLink(
          'omitted',
          '…',
          () => navigation.navigate('Outline', { folderId }),
          BROWSER_STRINGS.showFullPath,
        )}
      {linkedFolders.map((folder) =>
        renderLink(folder.id, formatNodeTitle(folder), () => jumpToFolder(folder.id)),
      )}
      <AppText variant="heading" numberOfLines={1} style={styles.shrinkable}>
        {currentFolder ? formatNodeTitle(currentFolder) : COMMON_STRINGS.root}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  // The touch area extends under the separators, which keeps the visible spacing even.
  link: {
    marginHorizontal: -SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.sm,
    alignItems: 'center',
  },
  separator: { flexShrink: 0, paddingHorizontal: 3, pointerEvents: 'none' },
  shrinkable: { flexShrink: 1 },
});
