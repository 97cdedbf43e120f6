import FolderTree from 'lucide-react-native/icons/folder-tree';
import Heading from 'lucide-react-native/icons/heading';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Indent from 'lucide-react-native/icons/list-indent-increase';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { FormSection } from '../../components/form/FormSection';
import { FormSegmentedRow } from '../../components/form/FormSegmentedRow';
import { FormSwitchRow } from '../../components/form/FormSwitchRow';
import { SHARE_SEPARATORS, type ShareOptions } from '../../domain/settings';
import { SHARE_STRINGS } from '../../strings/shareStrings';

const SWITCHES = [
  { name: 'includeSubnotes', icon: FolderTree },
  { name: 'includeTitles', icon: Heading },
  { name: 'indentByDepth', icon: Indent },
  { name: 'includeCheckmarks', icon: ListChecks },
] as const;

interface ShareOptionsFormProps {
  options: ShareOptions;
  onChange: (options: ShareOptions) => void;
}

export function ShareOptionsForm({ options, onChange }: ShareOptionsFormProps): ReactElement {
  return (
    <FormSection>
      {SWITCHES.map(({ name, icon }) => (
        <FormSwitchRow
          key={name}
          icon={icon}
          label={SHARE_STRINGS[name]}
          isOn={options[name]}
          onChange={(isOn) => onChange({ ...options, [name]: isOn })}
        />
      ))}
      <FormSegmentedRow
        icon={Minus}
        label={SHARE_STRINGS.separator}
        options={SHARE_SEPARATORS}
        value={options.separator}
        formatOption={(separator) => SHARE_STRINGS.separators[separator]}
        onChange={(separator) => onChange({ ...options, separator })}
      />
    </FormSection>
  );
}
