import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { FormSegmentedRow } from '../../components/form/FormSegmentedRow';
import { THEME_PREFERENCES } from '../../domain/settings';
import { DEFAULT_BG_COLOR, DEFAULT_TEXT_COLOR } from '../../domain/treeNode';
import { useOverlays } from '../../hooks/useOverlays';
import { useSetting } from '../../hooks/useSetting';
import { COLOR_STRINGS } from '../../strings/appearanceStrings';
import { PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { DefaultColorsSheet } from './DefaultColorsSheet';
import { FontSizeSheet } from './FontSizeSheet';

export function AppearanceSection(): ReactElement {
  const { openOverlay } = useOverlays();
  const [theme, setTheme] = useSetting('theme');
  const [fontSize] = useSetting('fontSize');
  const [textColor] = useSetting('defaultTextColor');
  const [bgColor] = useSetting('defaultBgColor');
  const areColorsAutomatic = textColor === DEFAULT_TEXT_COLOR && bgColor === DEFAULT_BG_COLOR;
  return (
    <FormSection title={PREFERENCE_STRINGS.appearance}>
      <FormSegmentedRow
        icon={SunMoon}
        label={PREFERENCE_STRINGS.theme}
        options={THEME_PREFERENCES}
        value={theme}
        formatOption={(option) => PREFERENCE_STRINGS.themes[option]}
        onChange={setTheme}
      />
      <FormRow
        icon={ALargeSmall}
        label={PREFERENCE_STRINGS.fontSize}
        value={String(fontSize)}
        onPress={() => openOverlay(<FontSizeSheet />)}
      />
      <FormRow
        icon={Palette}
        label={PREFERENCE_STRINGS.defaultColors}
        value={areColorsAutomatic ? COLOR_STRINGS.automatic : COLOR_STRINGS.custom}
        onPress={() => openOverlay(<DefaultColorsSheet />)}
      />
    </FormSection>
  );
}
