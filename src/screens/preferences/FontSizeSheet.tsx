import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { FONT_SIZES } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import { PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { SampleNote } from './SampleNote';

export function FontSizeSheet(): ReactElement {
  const [fontSize, setFontSize] = useSetting('fontSize');
  return (
    <BottomSheet title={PREFERENCE_STRINGS.fontSize}>
      <SampleNote />
      <SegmentedControl
        isFullWidth
        label={PREFERENCE_STRINGS.fontSize}
        options={FONT_SIZES}
        value={fontSize}
        formatOption={String}
        onChange={setFontSize}
      />
    </BottomSheet>
  );
}
