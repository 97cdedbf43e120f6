import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { buildShareText } from '../../domain/buildShareText';
import type { TimeSlicer } from '../../domain/timeSlicer';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useSetting';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { SHARE_STRINGS } from '../../strings/shareStrings';
import type { AppScreenProps } from '../AppRouteParams';
import { ShareOptionsForm } from './ShareOptionsForm';
import { SharePreview } from './SharePreview';

export function ShareComposerScreen({
  route,
  navigation,
}: AppScreenProps<'ShareComposer'>): ReactElement {
  const { nodeIds } = route.params;
  const { tree, shareActions } = useAppStores();
  const [options, setOptions] = useSetting('shareOptions');
  const shareText = useSlicedResult(
    useCallback(
      (slicer: TimeSlicer) =>
        buildShareText(tree.getState().notebook.tree, nodeIds, options, slicer),
      [tree, nodeIds, options],
    ),
  );
  const text = shareText?.text ?? '';

  return (
    <ScreenFrame
      footer={
        <BottomBar layout="actions">
          <ActionButton
            icon={Share}
            label={SHARE_STRINGS.send}
            disabled={text === ''}
            onPress={() => void shareActions.sendText(text)}
          />
        </BottomBar>
      }
    >
      <ScreenHeader
        title={SHARE_STRINGS.title}
        onCancel={() => navigation.goBack()}
        rightItems={
          <IconButton
            icon={Copy}
            label={SHARE_STRINGS.copy}
            disabled={text === ''}
            onPress={() => void shareActions.copyText(text)}
          />
        }
      />
      <SharePreview
        shareText={shareText}
        header={<ShareOptionsForm options={options} onChange={setOptions} />}
      />
    </ScreenFrame>
  );
}
