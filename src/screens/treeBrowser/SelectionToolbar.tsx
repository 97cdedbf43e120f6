import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { KeywordEditor } from '../../components/keywords/KeywordEditor';
import { BottomBar } from '../../components/layout/BottomBar';
import { AppText } from '../../components/text/AppText';
import { useAppStores } from '../../hooks/useAppStores';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useOverlays } from '../../hooks/useOverlays';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { useBranchCommands } from '../useBranchCommands';

interface SelectionToolbarProps {
  childIds: readonly string[];
}

export function SelectionToolbar({ childIds }: SelectionToolbarProps): ReactElement {
  const colors = useColorTokens();
  const { openOverlay } = useOverlays();
  const { selection, endSelection } = useStore(useAppStores().selection);
  const nodeIds = childIds.filter((childId) => selection?.nodeIds.has(childId));
  const commands = useBranchCommands(nodeIds, endSelection);

  const buttons = [
    { ...commands.copy, Icon: Copy },
    { ...commands.move, Icon: FolderInput },
    {
      title: KEYWORD_STRINGS.title,
      isDestructive: false,
      Icon: Tag,
      onSelect: (): void => openOverlay(<KeywordEditor nodeIds={nodeIds} />),
    },
    { ...commands.share, Icon: Share },
    { ...commands.delete, Icon: Trash },
  ];

  return (
    <BottomBar layout="toolbar">
      {buttons.map(({ title, isDestructive, Icon, onSelect }) => {
        const tone = isDestructive ? 'dangerLabel' : 'linkLabel';
        return (
          <TouchTarget
            key={title}
            label={title}
            disabled={nodeIds.length === 0}
            style={styles.button}
            onPress={onSelect}
          >
            <Icon size={ICON_SIZES.toolbar} color={colors[tone]} />
            <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
          </TouchTarget>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: SPACING_SCALE.xs },
});
