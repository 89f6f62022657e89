import {isDraft} from '@facetwise/domain/evaluations.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconButton} from '../../../components/buttons/IconButton';
import {StatusChip} from '../../../components/chips/StatusChip';
import {ListRow} from '../../../components/lists/ListRow';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {useDraftProgressText} from '../../../hooks/useDraftProgressText';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectEvaluationStatus} from '../../../redux/selectors/evaluationSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';
import {formatAuthor} from '../formatAuthor';
import {useEvaluationDeletion} from '../useEvaluationDeletion';

export function EvaluationRow({evaluation, person}) {
  const {t} = useTranslation();
  const {formatDate, formatScore} = useFormatters();
  const navigation = useNavigation();
  const status = useSelector(state => selectEvaluationStatus(state, evaluation));
  const position = useSelector(state => selectPosition(state, evaluation.positionId));
  const draftProgressText = useDraftProgressText(isDraft(evaluation) ? evaluation : null);
  const confirmDeletion = useEvaluationDeletion();
  const subtitle = joinDetails(
    formatDate(evaluation.date),
    draftProgressText,
    position.id !== person.positionId && position.title,
    evaluation.personKind !== person.kind && t(`common.kind.${evaluation.personKind}`),
    formatAuthor(evaluation, t),
  );
  const description = joinDetails(evaluation.periodLabel, subtitle, t(`common.status.${status}`));
  const rowProps = isDraft(evaluation)
    ? {
        label: description,
        accessory: (
          <IconButton
            icon="trash-can-outline"
            size={20}
            label={t('results.deletion.draft')}
            onPress={() => confirmDeletion(evaluation)}
          />
        ),
        onPress: () => navigation.navigate(ROUTES.RATING, {personId: person.id, evaluationId: evaluation.id}),
      }
    : {
        label: joinDetails(description, formatScore(evaluation.score)),
        trailing: <ScoreText score={evaluation.score} />,
        onPress: () => navigation.navigate(ROUTES.EVALUATION_RESULT, {evaluationId: evaluation.id}),
      };

  return (
    <ListRow
      title={evaluation.periodLabel}
      subtitle={subtitle}
      chip={<StatusChip status={status} />}
      {...rowProps}
    />
  );
}
