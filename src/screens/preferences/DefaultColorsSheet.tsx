import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { NoteColorControls } from '../../components/colors/NoteColorControls';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useAppStores } from '../../hooks/useAppStores';
import { PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { SampleNote } from './SampleNote';

export function DefaultColorsSheet(): ReactElement {
  const { settings, updateSettings } = useStore(useAppStores().settings);
  return (
    <BottomSheet title={PREFERENCE_STRINGS.defaultColors}>
      <SampleNote />
      <NoteColorControls
        noteColors={{ textColor: settings.defaultTextColor, bgColor: settings.defaultBgColor }}
        onChange={({ textColor, bgColor }) =>
          updateSettings({ defaultTextColor: textColor, defaultBgColor: bgColor })
        }
      />
    </BottomSheet>
  );
}
