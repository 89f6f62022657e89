import {MAX_PERIOD_LABEL_LENGTH} from '@facetwise/domain/limits.js';
import {getNameKey, normalizeName} from '@facetwise/domain/names.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Card} from '../../../components/cards/Card';
import {SuggestionChips} from '../../../components/chips/SuggestionChips';
import {CalendarDatePicker} from '../../../components/inputs/CalendarDatePicker';
import {Field} from '../../../components/inputs/Field';
import {TextField} from '../../../components/inputs/TextField';
import {selectPeriodLabels} from '../../../redux/selectors/evaluationSelectors';

export function PeriodCard({fields, onChange, onClose}) {
  const {t} = useTranslation();
  const store = useStore();
  // Read once, so that the label being typed is not offered as one in use.
  const [periodLabels] = useState(() => selectPeriodLabels(store.getState()));
  const [initialPeriodLabel] = useState(fields.periodLabel);
  const [text, setText] = useState(fields.periodLabel);

  function handleTextChange(newText) {
    // Reports group by the exact label, so one that differs only in case takes the existing spelling.
    const existingLabel = periodLabels.find(label => getNameKey(label) === getNameKey(newText));
    setText(newText);
    onChange({periodLabel: existingLabel ?? (normalizeName(newText) || initialPeriodLabel)});
  }

  return (
    <Card
      title={t('evaluator.rating.periodAndDate')}
      action={<LinkButton label={t('common.done')} onPress={onClose} />}
    >
      <TextField
        label={t('common.period')}
        placeholder={initialPeriodLabel}
        maxLength={MAX_PERIOD_LABEL_LENGTH}
        value={text}
        onChangeText={handleTextChange}
      />
      <SuggestionChips suggestions={periodLabels} value={fields.periodLabel} onChange={handleTextChange} />
      <Field label={t('evaluator.rating.date')}>
        <CalendarDatePicker
          label={t('evaluator.rating.date')}
          value={fields.date}
          onChange={date => onChange({date})}
        />
      </Field>
    </Card>
  );
}
