import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import type { ImportedNotebook } from '../../formats/importTypes';
import { useColorTokens } from '../../hooks/useColorTokens';
import { formatCount, formatNumber } from '../../strings/formatCount';
import { IMPORT_STRINGS } from '../../strings/transferStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';

interface FigureTilesProps {
  notebook: ImportedNotebook;
}

export function FigureTiles({ notebook: { nodes, imageCount } }: FigureTilesProps): ReactElement {
  const colors = useColorTokens();
  const folderCount = nodes.filter((node) => node.kind === 'folder').length;

  function renderTile(count: number, [singular, plural]: readonly [string, string]): ReactElement {
    return (
      <View
        accessible
        aria-label={formatCount(count, singular, plural)}
        style={[styles.tile, { backgroundColor: colors.surface }]}
      >
        <AppText variant="display">{formatNumber(count)}</AppText>
        <AppText variant="footnote" tone="secondaryLabel">
          {count === 1 ? singular : plural}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.tiles}>
      {renderTile(nodes.length - folderCount, IMPORT_STRINGS.figures.notes)}
      {renderTile(folderCount, IMPORT_STRINGS.figures.folders)}
      {renderTile(imageCount, IMPORT_STRINGS.figures.pictures)}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.card,
  },
});
