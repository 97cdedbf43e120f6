import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useColorTokens } from '../../hooks/useColorTokens';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { ICON_SIZES } from '../../theme/layoutTokens';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const colors = useColorTokens();
  const clearButton = (
    <IconButton
      icon={CircleX}
      label={COMMON_STRINGS.clearSearch}
      size={ICON_SIZES.field}
      color={colors.secondaryLabel}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
