import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {Button} from '../buttons/Button';
import {FormTextField} from '../inputs/FormTextField';
import {SheetLayout} from './SheetLayout';

/** A form of one text field, validated by the yup `schema`. `onSubmit(text)` runs after the sheet has closed. */
export function TextPromptSheet({
  title,
  initialValue = '',
  schema,
  submitLabel,
  submitVariant,
  onSubmit,
  children,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useFormik({
    initialValues: {text: initialValue},
    validationSchema: object({text: schema}),
    onSubmit: ({text}) => closeSheet(() => onSubmit(schema.cast(text))),
  });
  return (
    <FormikProvider value={form}>
      <SheetLayout
        title={title}
        buttons={
          <Button label={submitLabel ?? t('common.save')} variant={submitVariant} onPress={form.submitForm} />
        }
      >
        {children}
        <FormTextField
          name="text"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
          {...fieldProps}
        />
      </SheetLayout>
    </FormikProvider>
  );
}
