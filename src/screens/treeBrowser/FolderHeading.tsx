import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { GuideLineRow } from '../../components/layout/GuideLineRow';
import { AppText } from '../../components/text/AppText';
import { getExcerpt } from '../../domain/nodePreview';
import type { FolderId } from '../../domain/treeNode';
import { useTreeNode } from '../../hooks/useTreeStore';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { CARD_GAP, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppNavigation } from '../AppRouteParams';
import { Breadcrumb } from './Breadcrumb';

interface FolderHeadingProps {
  folderId: FolderId;
  hasChildren: boolean;
}

export function FolderHeading({ folderId, hasChildren }: FolderHeadingProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const folder = useTreeNode(folderId);
  const description = folder === undefined ? '' : getExcerpt(folder);
  return (
    <GuideLineRow kind="heading" hasLineAbove={false} hasLineBelow={hasChildren}>
      <Breadcrumb folderId={folderId} />
      {folder !== undefined && description !== '' && (
        <TouchTarget
          label={description}
          accessibilityHint={BROWSER_STRINGS.editFolder}
          style={styles.description}
          onPress={() => navigation.navigate('NodeEditor', { nodeId: folder.id })}
        >
          <AppText variant="excerpt" tone="secondaryLabel" numberOfLines={3}>
            {description}
          </AppText>
        </TouchTarget>
      )}
    </GuideLineRow>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -SPACING_SCALE.md, paddingBottom: CARD_GAP },
});
