import {useTheme} from '../../hooks/useTheme';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {TitleBlock} from '../text/TitleBlock';
import {Avatar} from './Avatar';

/** The top of a card about one person. In a compact layout the texts move below the avatar and `trailing`. */
export function PersonHeading({name, subtitle, trailing, children, ...viewProps}) {
  const isStacked = useTheme().isCompact && Boolean(trailing);
  const texts = (
    <TitleBlock title={name} subtitle={subtitle}>
      {children}
    </TitleBlock>
  );

  return (
    <Column gap="sm" {...viewProps}>
      <Row justify="space-between">
        <Avatar name={name} />
        {!isStacked && texts}
        {trailing}
      </Row>
      {isStacked && <Row>{texts}</Row>}
    </Column>
  );
}
