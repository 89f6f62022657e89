import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {selectPosition} from '../../../redux/selectors/positionSelectors';

const MISSING_WEIGHT_TEXT = '–';

function getWeightText(profile, facetId) {
  return String(profile.find(entry => entry.facetId === facetId)?.weight ?? MISSING_WEIGHT_TEXT);
}

function ComparisonRow({name, localText, fileText, label, ...textProps}) {
  const cellProps = {
    ...textProps,
    align: 'center',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    style: styles.weight,
  };
  return (
    <Row gap="none" accessible aria-label={label}>
      <AppText {...textProps} style={styles.name}>
        {name}
      </AppText>
      <AppText {...cellProps}>{localText}</AppText>
      <AppText {...cellProps}>{fileText}</AppText>
    </Row>
  );
}

/** A table of the phone's and the file's weights, with the rows that differ in bold. */
export function WeightComparison({conflict: {positionId, localProfile, fileProfile}, facets}) {
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, positionId));
  const facetIds = new Set([...localProfile, ...fileProfile].map(entry => entry.facetId));

  function renderFacet(facetId) {
    const texts = {
      name: facets[facetId].name,
      localText: getWeightText(localProfile, facetId),
      fileText: getWeightText(fileProfile, facetId),
    };
    const isDifferent = texts.localText !== texts.fileText;
    return (
      <ComparisonRow
        key={facetId}
        {...texts}
        label={t('files.conflicts.rowLabel', texts)}
        variant={isDifferent ? 'bodyStrong' : 'body'}
        color={isDifferent ? 'textPrimary' : 'textSecondary'}
      />
    );
  }

  return (
    <Column gap="sm" style={styles.table}>
      <SectionHeader title={position.title} />
      <ComparisonRow
        name={t('files.conflicts.weights')}
        localText={t('files.conflicts.mine')}
        fileText={t('files.conflicts.file')}
        variant="caption"
        color="textSecondary"
      />
      {[...facetIds].map(renderFacet)}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: {paddingVertical: SPACING.md},
  name: {flex: 1},
  weight: {width: '21%'},
});
