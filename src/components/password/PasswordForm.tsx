import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { isPasswordLongEnough } from '../../domain/lockPolicy';
import { useAppStores } from '../../hooks/useAppStores';
import { PASSWORD_STRINGS } from '../../strings/lockStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { ActionButton } from '../controls/ActionButton';
import { FormSection } from '../form/FormSection';
import { ErrorText } from '../text/ErrorText';
import { PasswordField } from './PasswordField';
import { usePasswordAttempt } from './usePasswordAttempt';

interface PasswordFormProps {
  mode: 'set' | 'change' | 'remove';
  onSaved?: () => void;
}

export function PasswordForm({ mode, onSaved }: PasswordFormProps): ReactElement {
  const { lock, notices } = useAppStores();
  const { verifyPassword, setPassword, removePassword } = lock.getState();
  const attempt = usePasswordAttempt(verifyPassword);
  const newPasswordRef = useRef<TextInput>(null);
  const repeatedPasswordRef = useRef<TextInput>(null);
  const [newPassword, setNewPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [failure, setFailure] = useState<'tooShort' | 'mismatch' | 'saveFailed' | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function validateNewPassword(): typeof failure {
    if (mode === 'remove') return null;
    if (!isPasswordLongEnough(newPassword)) return 'tooShort';
    return newPassword === repeatedPassword ? null : 'mismatch';
  }

  async function submitForm(): Promise<void> {
    const validationFailure = validateNewPassword();
    setFailure(validationFailure);
    if (validationFailure !== null || isSaving) return;
    setIsSaving(true);
    try {
      if (mode !== 'set' && !(await attempt.submitPassword())) return;
      await (mode === 'remove' ? removePassword() : setPassword(newPassword));
      notices.getState().showSuccess(PASSWORD_STRINGS.confirmations[mode]);
      onSaved?.();
    } catch {
      setFailure('saveFailed');
    } finally {
      setIsSaving(false);
    }
  }

  const handleSubmit = (): void => void submitForm();
  return (
    <>
      <FormSection>
        <View style={styles.fields}>
          {mode !== 'set' && (
            <PasswordField
              isOnSurface
              hasVisibleLabel
              autoFocus
              label={PASSWORD_STRINGS.currentPassword}
              onSubmitEditing={
                mode === 'remove' ? handleSubmit : () => newPasswordRef.current?.focus()
              }
              {...attempt.fieldProps}
            />
          )}
          {mode !== 'remove' && (
            <>
              <PasswordField
                ref={newPasswordRef}
                isOnSurface
                hasVisibleLabel
                label={PASSWORD_STRINGS.newPassword}
                value={newPassword}
                errorMessage={failure === 'tooShort' ? PASSWORD_STRINGS.tooShort : null}
                returnKeyType="next"
                onChangeText={setNewPassword}
                onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
              />
              <PasswordField
                ref={repeatedPasswordRef}
                isOnSurface
                hasVisibleLabel
                label={PASSWORD_STRINGS.repeatPassword}
                value={repeatedPassword}
                errorMessage={failure === 'mismatch' ? PASSWORD_STRINGS.mismatch : null}
                onChangeText={setRepeatedPassword}
                onSubmitEditing={handleSubmit}
              />
            </>
          )}
          {failure === 'saveFailed' && <ErrorText message={PASSWORD_STRINGS.saveFailed} />}
        </View>
      </FormSection>
      <ActionButton
        appearance={mode === 'remove' ? 'danger' : 'filled'}
        label={PASSWORD_STRINGS.titles[mode]}
        disabled={isSaving || attempt.isLockedOut}
        onPress={handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING_SCALE.md, padding: SPACING_SCALE.md },
});
