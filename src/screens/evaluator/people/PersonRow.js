import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../../components/cards/Avatar';
import {StandardMark} from '../../../components/chips/StandardMark';
import {StatusChip} from '../../../components/chips/StatusChip';
import {Row} from '../../../components/layout/Row';
import {ListRow} from '../../../components/lists/ListRow';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {useDraftProgressText} from '../../../hooks/useDraftProgressText';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectEvaluationStatus} from '../../../redux/selectors/evaluationSelectors';

export const PersonRow = memo(function PersonRow({person, latestEvaluation, draft, periodLabel}) {
  const {t} = useTranslation();
  const {formatScore, formatShortDate} = useFormatters();
  const navigation = useNavigation();
  const shownEvaluation = draft ?? latestEvaluation;
  const status = useSelector(state => shownEvaluation && selectEvaluationStatus(state, shownEvaluation));
  const hasChip = status === 'draft' || status === 'pending';
  const draftProgressText = useDraftProgressText(draft);
  const latestDateText = latestEvaluation
    ? formatShortDate(latestEvaluation.date)
    : t('evaluator.people.notEvaluated');
  const subtitle = joinDetails(t(`common.kind.${person.kind}`), draftProgressText ?? latestDateText);
  const identification = formatIdentification(person);

  return (
    <ListRow
      label={joinDetails(
        person.name,
        subtitle,
        identification,
        hasChip && t(`common.status.${status}`),
        latestEvaluation && formatScore(latestEvaluation.score),
      )}
      leading={<Avatar name={person.name} />}
      title={person.name}
      subtitle={subtitle}
      chip={hasChip && <StatusChip status={status} />}
      trailing={latestEvaluation && <ScoreText score={latestEvaluation.score} />}
      hasChevron
      onPress={() => navigation.navigate(ROUTES.EVALUATION_HISTORY, {personId: person.id, periodLabel})}
    >
      <Row gap="sm" isWrapping>
        {identification ? <Caption numberOfLines={1}>{identification}</Caption> : null}
        <StandardMark record={person} />
      </Row>
    </ListRow>
  );
});
