import {useTheme} from '../../hooks/useTheme';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {TitleBlock} from '../text/TitleBlock';
import {Avatar} from './Avatar';

/** The top of a card about one person. In a compact layout the texts move below the avatar and `trailing`. */
export function PersonHeading({name, subtitle, trailing, children, ...viewProps}) {
  const {isCompact} = useTheme();
  const texts = (
    <TitleBlock title={name} subtitle={subtitle}>
      {children}
    </TitleBlock>
  );

  return (
    <Column gap="sm" {...viewProps}>
      <Row justify="space-between">
        <Avatar name={name} />
        {!isCompact && texts}
        {trailing}
      </Row>
      {isCompact && <Row>{texts}</Row>}
    </Column>
  );
}
