import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NodePicture } from '../../components/nodes/NodePicture';
import { useAppStores } from '../../hooks/useAppStores';
import { ColorTokensContext } from '../../hooks/useColorTokens';
import { PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { DARK_COLOR_TOKENS } from '../../theme/colorTokens';
import type { AppScreenProps } from '../AppRouteParams';

export function PictureViewerScreen({ route }: AppScreenProps<'PictureViewer'>): ReactElement {
  const { imagePath } = route.params;
  const { services, shareActions } = useAppStores();
  const { documentFiles } = services;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const sharePicture = (): void =>
    void shareActions.sendFile(documentFiles.getUri(imagePath), 'image/jpeg');

  return (
    <ColorTokensContext value={DARK_COLOR_TOKENS}>
      <ScreenHeader
        title=""
        rightItems={
          <IconButton
            icon={Share}
            label={PICTURE_STRINGS.sharePicture}
            disabled={!documentFiles.hasFile(imagePath)}
            onPress={sharePicture}
          />
        }
      />
      <View
        style={styles.viewer}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <ResumableZoom>
          <NodePicture imagePath={imagePath} usage="viewer" style={size} />
        </ResumableZoom>
      </View>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLOR_TOKENS.screenBackground },
});
