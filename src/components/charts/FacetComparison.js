import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSeriesColor} from '../../constants/colors';
import {SPACING} from '../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {useFormatters} from '../../hooks/useFormatters';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {InlineDetail} from '../text/InlineDetail';
import {NoteText} from '../text/NoteText';
import {ProgressBar} from './ProgressBar';

/** One bar and note per evaluation for `facet`, an item of alignFacets. `seriesNames` labels its entries. */
export function FacetComparison({facet, seriesNames, chip}) {
  const {t} = useTranslation();
  const {formatPercentage} = useFormatters();
  const entries = facet.entries.flatMap((entry, seriesIndex) => (entry ? [{...entry, seriesIndex}] : []));
  const weightsText = [...new Set(entries.map(entry => entry.weight))].join(' / ');

  return (
    <Column gap="sm" style={styles.facet}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" isWrapping>
          <AppText variant="label">
            {facet.facetName}
            <InlineDetail text={t('common.weight', {weight: weightsText})} />
          </AppText>
          {chip}
        </Row>
        {entries.map(({seriesIndex, value}) => (
          <Row
            key={seriesIndex}
            gap="sm"
            accessible
            aria-label={`${facet.facetName}, ${seriesNames[seriesIndex]}, ${formatPercentage(value)}`}
          >
            <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.name}>
              {seriesNames[seriesIndex]}
            </Caption>
            <View style={styles.bar}>
              <ProgressBar percentage={value} color={getSeriesColor(seriesIndex)} />
            </View>
            <AppText
              variant="control"
              align="right"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.value}
            >
              {formatPercentage(value)}
            </AppText>
          </Row>
        ))}
      </Column>
      {entries.map(({seriesIndex, note}) => (
        <NoteText key={seriesIndex} heading={seriesNames[seriesIndex]} note={note} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  facet: {marginBottom: SPACING.xs},
  name: {width: '28%'},
  bar: {flex: 1},
  value: {minWidth: 40},
});
