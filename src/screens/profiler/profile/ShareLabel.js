import {calculateShare, calculateTotalWeight} from '@facetwise/domain/score.js';
import {LegendDot} from '../../../components/charts/LegendDot';
import {Row} from '../../../components/layout/Row';
import {Caption} from '../../../components/text/Caption';
import {getAccentName} from '../../../constants/colors';
import {useFormatters} from '../../../hooks/useFormatters';

/** The share of `profile[entryIndex]`, beside the colour of its segment in ShareCard. */
export function ShareLabel({profile, entryIndex}) {
  const {formatPercentage} = useFormatters();
  return (
    <Row gap="xs">
      <LegendDot color={getAccentName(entryIndex)} />
      <Caption>
        {formatPercentage(calculateShare(profile[entryIndex].weight, calculateTotalWeight(profile)))}
      </Caption>
    </Row>
  );
}
