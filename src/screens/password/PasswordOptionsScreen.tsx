import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { FormSwitchRow } from '../../components/form/FormSwitchRow';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useSetting';
import { LOCK_STRINGS, PASSWORD_STRINGS } from '../../strings/lockStrings';
import type { AppScreenProps } from '../AppRouteParams';

export function PasswordOptionsScreen({
  navigation,
}: AppScreenProps<'PasswordOptions'>): ReactElement {
  const { services, notices } = useAppStores();
  const { deviceAuthenticator } = services;
  const [isBiometricUnlockOn, setIsBiometricUnlockOn] = useSetting('biometricUnlockEnabled');
  const reportUnavailable = (): void =>
    notices.getState().showError(LOCK_STRINGS.biometricsUnavailable);

  async function toggleBiometricUnlock(isOn: boolean): Promise<void> {
    if (!isOn) {
      setIsBiometricUnlockOn(false);
    } else if (!(await deviceAuthenticator.hasBiometrics())) {
      reportUnavailable();
    } else {
      setIsBiometricUnlockOn(
        await deviceAuthenticator.confirmWithBiometrics(LOCK_STRINGS.biometricUnlock),
      );
    }
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={LOCK_STRINGS.password} />
      <PageScrollView>
        <FormSection>
          <FormRow
            icon={KeyRound}
            label={PASSWORD_STRINGS.titles.change}
            onPress={() => navigation.navigate('PasswordForm', { mode: 'change' })}
          />
          <FormRow
            icon={LockOpen}
            label={PASSWORD_STRINGS.titles.remove}
            onPress={() => navigation.navigate('PasswordForm', { mode: 'remove' })}
          />
        </FormSection>
        <FormSection footnote={LOCK_STRINGS.biometricHint}>
          <FormSwitchRow
            icon={Fingerprint}
            label={LOCK_STRINGS.biometricUnlock}
            isOn={isBiometricUnlockOn}
            onChange={(isOn) => void toggleBiometricUnlock(isOn).catch(reportUnavailable)}
          />
        </FormSection>
      </PageScrollView>
    </ScreenFrame>
  );
}
