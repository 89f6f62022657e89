import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {WeightStepper} from '../../../components/inputs/WeightStepper';
import {Row} from '../../../components/layout/Row';
import {SPACING} from '../../../constants/sizes';
import {useTheme} from '../../../hooks/useTheme';
import {ShareLabel} from './ShareLabel';

export function ProfileFacetRow({facet, profile, onToggle, onWeightChange}) {
  const {t} = useTranslation();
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

  const share = <ShareLabel profile={profile} entryIndex={entryIndex} />;
  const stepper = (
    <WeightStepper
      label={t('profiler.profile.weightOf', {name: facet.name})}
      weight={profile[entryIndex].weight}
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
