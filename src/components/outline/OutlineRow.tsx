import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { formatFolderPath, formatNodeTitle } from '../../strings/nodeStrings';
import { getTranslucentFill } from '../../theme/colorTokens';
import { resolveNodeIcon } from '../../theme/icons/resolveNodeIcon';
import { ICON_SIZES, MIN_TOUCH_SIZE, SPACING_SCALE } from '../../theme/layoutTokens';
import { IconButton } from '../controls/IconButton';
import { TouchTarget } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';
import type { OutlineRowData } from './listOutlineRows';

const INDENT_WIDTH = 18;
// Deeper rows keep this indentation and show their level as text.
const MAX_INDENT_DEPTH = 5;

interface OutlineRowProps extends OutlineRowData {
  height: number;
  /** Undefined when the row has nothing to expand. */
  isExpanded: boolean | undefined;
  isCurrent: boolean;
  isDisabled: boolean;
  onToggle: () => void;
  onPress: () => void;
}

export function OutlineRow({
  node,
  depth,
  height,
  isExpanded,
  isCurrent,
  isDisabled,
  onToggle,
  onPress,
}: OutlineRowProps): ReactElement {
  const colors = useColorTokens();
  const path = useTreeStore(({ notebook }) =>
    depth === null && node !== null ? formatFolderPath(notebook.tree, node.parentId) : undefined,
  );
  const title = node === null ? COMMON_STRINGS.root : formatNodeTitle(node);
  const nodeIcon = node && resolveNodeIcon(node, colors);
  const Icon = nodeIcon?.icon.default ?? House;
  const location = path ?? BROWSER_STRINGS.formatDepth(depth ?? 0);
  const indentation =
    depth === null
      ? SPACING_SCALE.lg
      : MIN_TOUCH_SIZE + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

  return (
    <View
      style={[
        styles.row,
        { height },
        isCurrent && { backgroundColor: getTranslucentFill(colors.tint) },
      ]}
    >
      <View style={[styles.indentation, { width: indentation }]}>
        {isExpanded !== undefined && (
          <IconButton
            icon={isExpanded ? ChevronDown : ChevronRight}
            label={
              isExpanded
                ? BROWSER_STRINGS.formatCollapse(title)
                : BROWSER_STRINGS.formatExpand(title)
            }
            size={ICON_SIZES.field}
            color={colors.secondaryLabel}
            onPress={onToggle}
          />
        )}
      </View>
      <TouchTarget
        label={title}
        accessibilityHint={location}
        disabled={isDisabled}
        style={styles.target}
        onPress={onPress}
      >
        <Icon size={ICON_SIZES.toolbar} color={nodeIcon?.color ?? colors.tint} />
        <View style={styles.labels}>
          <AppText numberOfLines={1}>{title}</AppText>
          {(depth === null || depth > MAX_INDENT_DEPTH) && (
            <AppText variant="caption" tone="secondaryLabel" numberOfLines={1}>
              {location}
            </AppText>
          )}
        </View>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  indentation: { alignItems: 'flex-end', justifyContent: 'center' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingEnd: SPACING_SCALE.md,
  },
  labels: { flex: 1 },
});
