import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListProgressBar } from '../../../components/nodes/ListProgressBar';
import { countListItems } from '../../../domain/listLine';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';
import { NodeHeading } from '../NodeHeading';
import { useDraftContent } from '../useEditorSession';

export const ChecklistHeading = memo(function ChecklistHeading(): ReactElement {
  const progress = countListItems(useDraftContent('items') ?? []);
  return (
    <View style={styles.heading}>
      <NodeHeading />
      <ListProgressBar progress={progress} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: EDITOR_MARGIN, paddingBottom: SPACING_SCALE.sm },
});
