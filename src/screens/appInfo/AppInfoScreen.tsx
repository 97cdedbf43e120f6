import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { BrandHeading } from '../../components/layout/BrandHeading';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { APP_INFO_STRINGS } from '../../strings/preferenceStrings';

export function AppInfoScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <ScreenFrame>
      <ScreenHeader title={APP_INFO_STRINGS.title} />
      <PageScrollView>
        <BrandHeading
          title={COMMON_STRINGS.appName}
          message={APP_INFO_STRINGS.formatVersion(appVersion)}
        />
        <FormSection title={APP_INFO_STRINGS.privacyTitle} footnote={APP_INFO_STRINGS.credits}>
          <FormRow
            icon={Smartphone}
            label={APP_INFO_STRINGS.offlineTitle}
            details={APP_INFO_STRINGS.offline}
          />
          <FormRow icon={Lock} label={APP_INFO_STRINGS.lockTitle} details={APP_INFO_STRINGS.lock} />
          <FormRow
            icon={Mic}
            label={APP_INFO_STRINGS.voiceTitle}
            details={APP_INFO_STRINGS.voice}
          />
          {Platform.OS === 'ios' && (
            <FormRow
              icon={Cloud}
              label={APP_INFO_STRINGS.deviceBackupTitle}
              details={APP_INFO_STRINGS.deviceBackup}
            />
          )}
        </FormSection>
      </PageScrollView>
    </ScreenFrame>
  );
}
