import {useTranslation} from 'react-i18next';
import {Input} from '../../../components/inputs/Input';
import {Column} from '../../../components/layout/Column';
import {Caption} from '../../../components/text/Caption';

/** Fraction of `maxLength` from which the character count is shown. */
const COUNT_THRESHOLD = 0.8;

export function NoteInput(inputProps) {
  const {value, maxLength} = inputProps;
  const {t} = useTranslation();
  return (
    <Column gap="xs">
      <Input multiline {...inputProps} />
      {value.length >= COUNT_THRESHOLD * maxLength && (
        <Caption align="right" color={value.length >= maxLength ? 'errorText' : 'textSecondary'}>
          {t('evaluator.rating.characterCount', {length: value.length, maxLength})}
        </Caption>
      )}
    </Column>
  );
}
