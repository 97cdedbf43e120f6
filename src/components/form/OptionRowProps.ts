import type { LucideIcon } from 'lucide-react-native';
import type { SegmentedControlProps } from '../controls/SegmentedControl';

/** A form row that chooses one of several options. */
export interface OptionRowProps<Option> extends SegmentedControlProps<Option> {
  icon: LucideIcon;
}
