import {Column} from '../layout/Column';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {InlineDetail} from '../text/InlineDetail';
import {FieldError} from './FieldError';

/** The label above an input, and its `error`, or else its `hint`, below. */
export function Field({label, detail, hint, error, children}) {
  return (
    <Column gap="xs">
      <AppText variant="label">
        {label}
        <InlineDetail text={detail} />
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}
