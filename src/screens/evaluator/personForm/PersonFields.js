import {filterByQuery} from '@facetwise/domain/names.js';
import {PERSON_KINDS} from '@facetwise/domain/schemas/fields.js';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SuggestionChips} from '../../../components/chips/SuggestionChips';
import {DropdownField} from '../../../components/inputs/DropdownField';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {PositionField} from '../../../components/inputs/PositionField';
import {Column} from '../../../components/layout/Column';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {selectTeams} from '../../../redux/selectors/personSelectors';

export function PersonFields({positions, isNewPerson}) {
  const {t} = useTranslation();
  const {values, initialValues, errors, submitCount, setFieldValue} = useFormikContext();
  const teams = useSelector(selectTeams);
  const isKindCorrected = !isNewPerson && values.kind !== initialValues.kind;

  return (
    <ScreenScrollView gap="lg">
      <FormTextField
        name="name"
        label={t('common.name')}
        autoFocus={isNewPerson}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DropdownField
        label={t('evaluator.personForm.kind')}
        options={PERSON_KINDS.map(kind => ({value: kind, label: t(`common.kind.${kind}`)}))}
        value={values.kind}
        hint={isKindCorrected && t('evaluator.personForm.kindCorrectionHint')}
        onChange={kind => setFieldValue('kind', kind)}
      />
      <PositionField
        label={t('evaluator.personForm.position')}
        positions={positions}
        value={values.positionId}
        hint={t('evaluator.personForm.positionHint')}
        error={submitCount > 0 && errors.positionId}
        onChange={positionId => setFieldValue('positionId', positionId)}
      />
      <FormTextField
        name="externalId"
        label={t('evaluator.personForm.externalId')}
        detail={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Column gap="xs">
        <FormTextField
          name="team"
          label={t('evaluator.personForm.team')}
          detail={t('common.optional')}
          placeholder={t('evaluator.personForm.teamExample')}
          autoCapitalize="words"
        />
        <SuggestionChips
          suggestions={filterByQuery(teams, values.team, team => team)}
          value={values.team}
          onChange={team => setFieldValue('team', team)}
        />
      </Column>
    </ScreenScrollView>
  );
}
