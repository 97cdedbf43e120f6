import type { ReactElement } from 'react';
import { WarningBanner } from '../../components/feedback/WarningBanner';
import { FormFootnote } from '../../components/form/FormFootnote';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PasswordForm } from '../../components/password/PasswordForm';
import { PASSWORD_STRINGS } from '../../strings/lockStrings';
import type { AppScreenProps } from '../AppRouteParams';

export function PasswordFormScreen({
  route,
  navigation,
}: AppScreenProps<'PasswordForm'>): ReactElement {
  const { mode } = route.params;
  const exportAction = {
    label: PASSWORD_STRINGS.exportFirst,
    onPress: (): void => navigation.navigate('Export', { nodeId: null }),
  };
  return (
    <ScreenFrame>
      <ScreenHeader title={PASSWORD_STRINGS.titles[mode]} />
      <PageScrollView>
        {mode === 'remove' ? (
          <FormFootnote text={PASSWORD_STRINGS.removeHint} />
        ) : (
          <WarningBanner
            title={PASSWORD_STRINGS.noRecoveryTitle}
            message={PASSWORD_STRINGS.noRecovery}
            actions={[exportAction]}
          />
        )}
        <PasswordForm mode={mode} onSaved={() => navigation.popTo('Preferences')} />
      </PageScrollView>
    </ScreenFrame>
  );
}
