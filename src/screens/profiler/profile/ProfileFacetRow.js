import {calculateShare, calculateTotalWeight} from '@facetwise/domain/score.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {WeightStepper} from '../../../components/inputs/WeightStepper';
import {Row} from '../../../components/layout/Row';
import {SPACING} from '../../../constants/sizes';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../hooks/useTheme';
import {ShareLabel} from './ShareLabel';

export function ProfileFacetRow({facet, profile, onToggle, onWeightChange}) {
  const {t} = useTranslation();
  const {formatPercentage} = useFormatters();
  const {isCompact} = useTheme();
  const entryIndex = profile.findIndex(({facetId}) => facetId === facet.id);
  const checkboxProps = {title: facet.name, label: facet.name, onChange: onToggle};

  if (entryIndex === -1) {
    return (
      <CheckboxRow
        {...checkboxProps}
        subtitle={facet.description}
        accessibilityHint={facet.description}
        isChecked={false}
      />
    );
  }

  const {weight} = profile[entryIndex];
  const shareText = formatPercentage(calculateShare(weight, calculateTotalWeight(profile)));
  const share = <ShareLabel profile={profile} entryIndex={entryIndex} />;
  const stepper = (
    <WeightStepper
      label={t('profiler.profile.weightOf', {name: facet.name})}
      weight={weight}
      valueText={`${weight}, ${t('evaluator.rating.share', {share: shareText})}`}
      onChange={onWeightChange}
    />
  );

  if (isCompact) {
    return (
      <>
        <CheckboxRow {...checkboxProps} isChecked />
        <Row justify="space-between" style={styles.secondLine}>
          {share}
          {stepper}
        </Row>
      </>
    );
  }
  return (
    <CheckboxRow {...checkboxProps} isChecked accessory={stepper}>
      {share}
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  secondLine: {marginTop: -SPACING.md, paddingLeft: SPACING.xl + SPACING.md, paddingBottom: SPACING.sm},
});
