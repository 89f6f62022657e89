import {useField, useFormikContext} from 'formik';
import {TextField} from './TextField';

/** A TextField bound to the field `name` of the enclosing Formik form. */
export function FormTextField({name, ...fieldProps}) {
  const [{value}, {error, touched}, {setValue, setTouched}] = useField(name);
  const {submitCount} = useFormikContext();
  // Leaving an empty field is not an error until the form is submitted.
  const isErrorVisible = submitCount > 0 || (touched && value !== '');
  return (
    <TextField
      value={value}
      error={isErrorVisible ? error : undefined}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      {...fieldProps}
    />
  );
}
