import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorTokensContext, useColorTokens } from '../../hooks/useColorTokens';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { TEXT_STYLES } from '../../theme/textStyles';
import { HeaderTextButton } from './HeaderTextButton';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button with Cancel. */
  onCancel?: () => void;
  rightItems?: ReactNode;
}

/** Configures the native header and the status bar, in the colours that apply where it is rendered. */
export function ScreenHeader({ title, onCancel, rightItems }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColorTokens();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    // The header renders outside the screen, so its items need the screen's tokens provided again.
    const renderItems = (items: ReactNode): ReactElement => (
      <ColorTokensContext value={colors}>
        <View style={styles.items}>{items}</View>
      </ColorTokensContext>
    );
    const { fontFamily, fontSize } = TEXT_STYLES.header;
    navigation.setOptions({
      title,
      headerStyle: { backgroundColor: colors.screenBackground },
      headerTintColor: colors.tint,
      headerTitleStyle: { fontFamily, fontSize, color: colors.label },
      headerLeft: onCancel
        ? () => renderItems(<HeaderTextButton label={COMMON_STRINGS.cancel} onPress={onCancel} />)
        : undefined,
      headerRight: rightItems ? () => renderItems(rightItems) : undefined,
    } satisfies NativeStackNavigationOptions);
  }, [navigation, colors, title, onCancel, rightItems]);

  return isFocused && <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />;
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', alignItems: 'center' },
});
