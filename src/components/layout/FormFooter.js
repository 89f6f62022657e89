import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Footer} from './Footer';

/** The Footer of a Formik form. It reports a refused submit, since the invalid field may be out of view. */
export function FormFooter({children}) {
  const {t} = useTranslation();
  const {isValid, submitCount} = useFormikContext();
  return <Footer hint={submitCount > 0 && !isValid && t('common.validation.checkFields')}>{children}</Footer>;
}
