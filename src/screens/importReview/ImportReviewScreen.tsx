import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { BottomBar } from '../../components/layout/BottomBar';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppStores } from '../../hooks/useAppStores';
import { IMPORT_STRINGS } from '../../strings/transferStrings';
import type { AppScreenProps } from '../AppRouteParams';
import { ImportSources } from './ImportSources';
import { ValidatedFileReview } from './ValidatedFileReview';

export function ImportReviewScreen({ navigation }: AppScreenProps<'ImportReview'>): ReactElement {
  const { file, chooseFile, discardFile } = useStore(useAppStores().imports);

  useEffect(() => navigation.addListener('beforeRemove', discardFile), [navigation, discardFile]);

  return (
    <ScreenFrame>
      <ScreenHeader title={IMPORT_STRINGS.title} onCancel={() => navigation.goBack()} />
      {file?.status === 'validated' ? (
        <ValidatedFileReview file={file} />
      ) : (
        <>
          <PageScrollView>
            {file === null ? (
              <ImportSources />
            ) : (
              <EmptyPlaceholder
                isFailure
                icon={FileX}
                title={IMPORT_STRINGS.formatRejectedTitle(file.fileName)}
                message={`${file.message} ${IMPORT_STRINGS.unchanged}`}
              />
            )}
          </PageScrollView>
          <BottomBar layout="actions">
            <ActionButton
              label={file === null ? IMPORT_STRINGS.chooseFile : IMPORT_STRINGS.chooseAnotherFile}
              onPress={() => void chooseFile()}
            />
          </BottomBar>
        </>
      )}
    </ScreenFrame>
  );
}
