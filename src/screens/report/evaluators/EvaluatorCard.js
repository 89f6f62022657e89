import {getMemberName} from '@facetwise/domain/names.js';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {PersonHeading} from '../../../components/cards/PersonHeading';
import {Column} from '../../../components/layout/Column';
import {Row} from '../../../components/layout/Row';
import {Caption} from '../../../components/text/Caption';
import {ScoreText} from '../../../components/text/ScoreText';
import {Statistic} from '../../../components/text/Statistic';
import {useFormatters} from '../../../hooks/useFormatters';
import {CalibrationNotice} from './CalibrationNotice';

export function EvaluatorCard({evaluator}) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const name = getMemberName(evaluator);
  return (
    <Card>
      <PersonHeading
        accessible
        name={name}
        subtitle={t(`account.roles.${evaluator.role}`)}
        trailing={
          <Column gap="none" align="flex-end">
            <ScoreText variant="title" score={evaluator.averageScore} />
            <Caption>{t('report.average')}</Caption>
          </Column>
        }
      />
      <Row gap="none">
        <Statistic valueText={formatCount(evaluator.draftCount)} label={t('common.status.draft')} />
        <Statistic valueText={formatCount(evaluator.completeCount)} label={t('common.status.complete')} />
        <Statistic valueText={formatCount(evaluator.submittedCount)} label={t('common.status.submitted')} />
      </Row>
      {evaluator.submittedCount > 0 && <CalibrationNotice evaluator={evaluator} />}
    </Card>
  );
}
