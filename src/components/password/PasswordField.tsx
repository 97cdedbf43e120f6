import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useColorTokens } from '../../hooks/useColorTokens';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import { ICON_SIZES } from '../../theme/layoutTokens';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from '../controls/TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const colors = useColorTokens();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? LOCK_STRINGS.hidePassword : LOCK_STRINGS.showPassword}
          size={ICON_SIZES.field}
          color={colors.secondaryLabel}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
