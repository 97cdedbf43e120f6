import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { WarningBanner } from '../../components/feedback/WarningBanner';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { NodeTile } from '../../components/nodes/NodeTile';
import { ConfirmationModal } from '../../components/overlays/ConfirmationModal';
import { useAppStores } from '../../hooks/useAppStores';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useOverlays } from '../../hooks/useOverlays';
import { useTreeNode } from '../../hooks/useTreeStore';
import { createSystemSettingsAction } from '../../stores/createSystemSettingsAction';
import { PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { RECENTLY_DELETED_STRINGS } from '../../strings/branchStrings';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';

interface PictureControlsProps {
  nodeId: string;
}

export function PictureControls({ nodeId }: PictureControlsProps): ReactElement {
  const navigation = useNavigation();
  const stores = useAppStores();
  const colors = useColorTokens();
  const { openOverlay } = useOverlays();
  const node = useTreeNode(nodeId);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPicture(source: 'gallery' | 'camera'): Promise<void> {
    const result = await stores.pictureActions.pickPicture(nodeId, source);
    setIsCameraDenied(result === 'denied');
    if (result === 'attached' && navigation.isFocused()) navigation.goBack();
  }

  function confirmRemoval(): void {
    const removePicture = (): void =>
      stores.tree.getState().updateNode(nodeId, { imagePath: null });
    openOverlay(
      <ConfirmationModal
        title={PICTURE_STRINGS.removeQuestion}
        message={RECENTLY_DELETED_STRINGS.permanentWarning}
        confirmLabel={PICTURE_STRINGS.remove}
        onConfirm={removePicture}
      />,
    );
  }

  return (
    <>
      <View style={styles.sources}>
        <ActionButton
          appearance="tinted"
          icon={Images}
          label={PICTURE_STRINGS.gallery}
          style={styles.source}
          onPress={() => void pickPicture('gallery')}
        />
        <ActionButton
          appearance="tinted"
          icon={Camera}
          label={PICTURE_STRINGS.camera}
          style={styles.source}
          onPress={() => void pickPicture('camera')}
        />
      </View>
      {isCameraDenied && (
        <WarningBanner
          title={PICTURE_STRINGS.cameraDeniedTitle}
          message={PICTURE_STRINGS.cameraDenied}
          actions={[createSystemSettingsAction(stores)]}
        />
      )}
      {node?.imagePath ? (
        <SummaryCard
          tile={<NodeTile node={node} />}
          title={NODE_STRINGS.picture}
          details={PICTURE_STRINGS.currentPicture}
          accessory={
            <IconButton
              icon={Trash}
              label={PICTURE_STRINGS.removePicture}
              color={colors.dangerLabel}
              onPress={confirmRemoval}
            />
          }
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm },
  source: { flexGrow: 1, minWidth: '46%' },
});
