import {Row} from '../layout/Row';
import {TitleBlock} from '../text/TitleBlock';
import {Card} from './Card';
import {IconDisc} from './IconDisc';

export function InsightCard({icon, accent, title, description}) {
  return (
    <Card>
      <Row>
        <IconDisc icon={icon} accent={accent} />
        <TitleBlock title={title} subtitle={description} />
      </Row>
    </Card>
  );
}
