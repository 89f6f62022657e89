import {SIGN_IN_CODE_LENGTH} from '@facetwise/domain/limits.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/showToast';
import {FieldError} from '../../../components/inputs/FieldError';
import {Column} from '../../../components/layout/Column';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {AppText} from '../../../components/text/AppText';
import {useRequest} from '../../../hooks/useRequest';
import {requestSignInCode, signIn} from '../../../redux/thunks/accountThunks';
import {FormHeading} from '../FormHeading';
import {CodeInput} from './CodeInput';
import {ResendCodeButton} from './ResendCodeButton';
import {useSignInSteps} from './useSignInSteps';

export function CodeEntryScreen({route}) {
  const {email} = route.params;
  const {t} = useTranslation();
  const openNextStep = useSignInSteps();
  const {isLoading, errorCode, runRequest, clearError} = useRequest();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(enteredCode) {
    runRequest(signIn({email, code: enteredCode}), openNextStep);
  }

  function handleDigitsChange(digits) {
    if (isLoading) {
      return;
    }
    // Digits that are typed or pasted after a full code start a new one.
    const isRestart = code.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
    const nextCode = (isRestart ? digits.slice(SIGN_IN_CODE_LENGTH) : digits).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(nextCode);
    clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function handleCodeResent() {
    setCode('');
    setResendCount(resendCount + 1);
    showToast(t('account.code.resent'));
  }

  const message = (
    <>
      {`${t('account.code.message')}\n`}
      <AppText variant="bodyStrong" color="primaryText">
        {email}
      </AppText>
    </>
  );

  return (
    <Screen
      title={t('account.signIn.title')}
      background="surface"
      footer={
        <Footer>
          <Button
            label={t('account.code.verify')}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={isLoading}
            onPress={() => verifyCode(code)}
          />
        </Footer>
      }
    >
      <ScreenScrollView gap="xl">
        <FormHeading icon="email-check-outline" title={t('account.code.heading')} message={message} />
        <Column>
          <CodeInput code={code} hasError={errorCode === 'invalid_code'} onChange={handleDigitsChange} />
          {errorCode && (
            <Column align="center">
              <FieldError message={t(`apiErrors.${errorCode}`)} />
            </Column>
          )}
        </Column>
        <ResendCodeButton
          key={resendCount}
          onPress={() => runRequest(requestSignInCode(email), handleCodeResent)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
