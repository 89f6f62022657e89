import {MAX_PERSON_COUNT} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Footer} from '../../../components/layout/Footer';
import {useFormatters} from '../../../hooks/useFormatters';

/** The button that starts `plan`. It is disabled past the person limit, or while there is a `disabledReason`. */
export function ImportFooter({plan, isStale, label, disabledReason, onImport}) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const hint = plan.exceedsPersonLimit
    ? t('files.errors.tooManyPeople', {limit: formatCount(MAX_PERSON_COUNT)})
    : disabledReason;
  return (
    <Footer hint={hint}>
      <Button label={label} isDisabled={Boolean(hint)} isLoading={isStale} onPress={() => onImport(plan)} />
    </Footer>
  );
}
