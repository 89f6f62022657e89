import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Card} from '../../../components/cards/Card';
import {PersonHeading} from '../../../components/cards/PersonHeading';
import {Notice} from '../../../components/feedback/Notice';
import {Row} from '../../../components/layout/Row';
import {Caption} from '../../../components/text/Caption';
import {joinDetails} from '../../../components/text/joinDetails';
import {NoteText} from '../../../components/text/NoteText';
import {ScoreText} from '../../../components/text/ScoreText';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatMemberName} from './formatMemberName';

export function SubmissionCard({evaluation, onVoid}) {
  const {isLatest, voiding} = evaluation;
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormatters();
  const evaluatorName = formatMemberName(evaluation.evaluator, t);

  return (
    <Card>
      <PersonHeading
        name={evaluatorName}
        subtitle={joinDetails(formatShortDate(evaluation.date), evaluation.periodLabel)}
        trailing={
          <Row>
            <ScoreText score={evaluation.score} color={isLatest ? 'textPrimary' : 'textSecondary'} />
            {!voiding && (
              <LinkButton
                label={t('report.void.action')}
                accessibilityLabel={`${t('report.void.action')}: ${evaluatorName}`}
                onPress={onVoid}
              />
            )}
          </Row>
        }
      />
      <NoteText note={evaluation.comment} />
      {!isLatest && !voiding && <Caption>{t('report.person.superseded')}</Caption>}
      {voiding && (
        <Notice
          tone="error"
          icon="cancel"
          title={t('report.void.record', {
            name: formatMemberName(voiding.voidedBy, t),
            date: formatDate(voiding.voidedAt),
          })}
          message={voiding.reason}
        />
      )}
    </Card>
  );
}
