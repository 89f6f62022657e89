import {Field} from './Field';
import {Input} from './Input';

export function TextField({label, detail, hint, error, ...inputProps}) {
  return (
    <Field label={label} detail={detail} hint={hint} error={error}>
      <Input label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
