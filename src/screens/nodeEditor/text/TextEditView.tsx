import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITOR_MARGIN } from '../../../theme/layoutTokens';
import { TitleInput } from '../TitleInput';
import { BodyInput } from './BodyInput';
import { BodyWindowBar } from './BodyWindowBar';

export function TextEditView(): ReactElement {
  return (
    <>
      <View style={styles.title}>
        <TitleInput />
      </View>
      <BodyWindowBar />
      <BodyInput />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: EDITOR_MARGIN },
});
