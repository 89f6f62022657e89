import {RATING_LEVELS} from '@facetwise/domain/ratingLevels.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/cards/IconDisc';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Row} from '../../../components/layout/Row';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {TitleBlock} from '../../../components/text/TitleBlock';

export function RatingGuideFields({isInitiallyExpanded}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          label={t('profiler.facetForm.addGuide')}
          leading={<IconDisc icon="plus" />}
          title={t('profiler.facetForm.addGuide')}
          subtitle={t('profiler.facetForm.guideHint')}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <Row>
        <TitleBlock
          title={t('profiler.facetForm.guide')}
          titleVariant="subtitle"
          subtitle={t('profiler.facetForm.guideHint')}
        />
      </Row>
      {RATING_LEVELS.map(({key, minValue, maxValue}, levelIndex) => (
        <FormTextField
          key={key}
          name={`levelDescriptions.${levelIndex}`}
          label={t(`common.levels.${key}`)}
          detail={t('profiler.facetForm.levelRange', {minValue, maxValue})}
          multiline
        />
      ))}
      <FormTextField
        name="interviewQuestion"
        label={t('profiler.facetForm.question')}
        hint={t('profiler.facetForm.questionHint')}
        multiline
      />
    </>
  );
}
