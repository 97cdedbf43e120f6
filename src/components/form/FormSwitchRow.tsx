import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII, MOTION_DURATION_MS } from '../../theme/layoutTokens';
import { TouchTarget } from '../controls/TouchTarget';
import { FormRow } from './FormRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 18;

interface FormSwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function FormSwitchRow({ icon, label, isOn, onChange }: FormSwitchRowProps): ReactElement {
  const colors = useColorTokens();
  const thumbOffset = useAnimatedStyle(() => ({
    marginLeft: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }),
  }));
  const indicator = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.tint : colors.decoration }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.buttonLabel }, thumbOffset]} />
    </View>
  );
  return (
    <TouchTarget role="switch" label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <FormRow icon={icon} label={label} accessory={indicator} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: CORNER_RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: CORNER_RADII.pill },
});
