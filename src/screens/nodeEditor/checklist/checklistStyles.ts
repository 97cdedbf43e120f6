import { StyleSheet } from 'react-native';
import { SELECTION_MARK_SIZE } from '../../../components/controls/SelectionMark';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';

const ROW_HEIGHT = 46;

export const CHECKLIST_STYLES = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    paddingEnd: SPACING_SCALE.md,
  },
  // The checkbox's touch area reaches the edge of the screen, for ticking with one thumb.
  mark: {
    width: EDITOR_MARGIN + SELECTION_MARK_SIZE + SPACING_SCALE.md,
    minHeight: ROW_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: EDITOR_MARGIN,
  },
  text: { flex: 1, minHeight: ROW_HEIGHT, paddingVertical: 10.5, paddingEnd: SPACING_SCALE.md },
});
