import {MAX_EMAIL_LENGTH} from '@facetwise/domain/limits.js';
import {EMAIL_PATTERN} from '@facetwise/domain/schemas/apiRecords.js';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {string} from 'yup';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Notice} from '../../../components/feedback/Notice';
import {ROUTES} from '../../../navigation/routeNames';
import {selectAccount, selectHasSessionExpired} from '../../../redux/selectors/connectionSelectors';
import {selectPendingCount} from '../../../redux/selectors/syncSelectors';
import {requestSignInCode} from '../../../redux/thunks/accountThunks';
import {SingleFieldScreen} from '../SingleFieldScreen';

function createEmailSchema(t) {
  const message = t('account.signIn.invalidEmail');
  return string()
    .trim()
    .lowercase()
    .required(message)
    .max(MAX_EMAIL_LENGTH, message)
    .matches(new RegExp(EMAIL_PATTERN), message);
}

/** The server sends one code a minute, and an earlier code stays valid until then. */
function ExistingCodeButton({schema, onPress}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return schema.isValidSync(values.text) ? (
    <LinkButton label={t('account.signIn.haveCode')} onPress={() => onPress(schema.cast(values.text))} />
  ) : null;
}

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const pendingCount = useSelector(selectPendingCount);
  const schema = createEmailSchema(t);

  function openCodeEntry(email) {
    navigation.navigate(ROUTES.CODE_ENTRY, {email});
  }

  return (
    <SingleFieldScreen
      title={t('account.signIn.title')}
      heading={{
        icon: 'email-outline',
        title: t(hasSessionExpired ? 'account.signIn.expiredHeading' : 'account.signIn.heading'),
        message: t('account.signIn.message'),
      }}
      field={{
        label: t('account.email'),
        keyboardType: 'email-address',
        autoCapitalize: 'none',
        autoComplete: 'email',
      }}
      initialValue={account?.email}
      schema={schema}
      submitLabel={t('account.signIn.sendCode')}
      createThunk={requestSignInCode}
      onSuccess={openCodeEntry}
    >
      {pendingCount > 0 && (
        <Notice message={t('account.signIn.pending', {count: pendingCount, email: account.email})} />
      )}
      <ExistingCodeButton schema={schema} onPress={openCodeEntry} />
    </SingleFieldScreen>
  );
}
