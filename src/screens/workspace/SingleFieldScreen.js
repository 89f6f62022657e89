import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import {Button} from '../../components/buttons/Button';
import {FieldError} from '../../components/inputs/FieldError';
import {FormTextField} from '../../components/inputs/FormTextField';
import {Column} from '../../components/layout/Column';
import {Footer} from '../../components/layout/Footer';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useRequest} from '../../hooks/useRequest';
import {FormHeading} from './FormHeading';

/**
 * A screen that sends one text field to the server. `createThunk(text)` returns the request, `onSuccess(text)`
 * follows it, and `errorMessages` replaces the messages of some error codes.
 */
export function SingleFieldScreen({
  title,
  heading,
  field,
  initialValue = '',
  schema,
  submitLabel,
  errorMessages = {},
  createThunk,
  onSuccess,
  children,
}) {
  const {t} = useTranslation();
  const {isLoading, errorCode, runRequest, clearError} = useRequest();
  const form = useFormik({
    initialValues: {text: initialValue},
    validationSchema: object({text: schema}),
    onSubmit(values) {
      Keyboard.dismiss();
      const text = schema.cast(values.text);
      return runRequest(createThunk(text), () => onSuccess(text));
    },
  });

  function handleTextChange(text) {
    clearError();
    form.setFieldValue('text', text);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        background="surface"
        footer={
          <Footer>
            <Button label={submitLabel} isLoading={isLoading} onPress={form.submitForm} />
          </Footer>
        }
      >
        <ScreenScrollView gap="lg">
          <FormHeading {...heading} />
          <Column gap="sm">
            <FormTextField
              name="text"
              autoFocus
              autoCorrect={false}
              returnKeyType="go"
              onChangeText={handleTextChange}
              onSubmitEditing={form.submitForm}
              {...field}
            />
            {errorCode && <FieldError message={errorMessages[errorCode] ?? t(`apiErrors.${errorCode}`)} />}
          </Column>
          {children}
        </ScreenScrollView>
      </Screen>
    </FormikProvider>
  );
}
