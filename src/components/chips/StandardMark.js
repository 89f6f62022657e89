import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

/** A line that marks a position, facet or person as a standard. Renders nothing for a local `record`. */
export function StandardMark({record}) {
  const {t} = useTranslation();
  if (!isStandard(record)) {
    return null;
  }
  const {icon, label} = record.hasUnpublishedChanges
    ? {icon: 'cloud-upload-outline', label: t('common.notPublished')}
    : {icon: 'check-decagram', label: t('common.standard')};
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="primaryText" />
      <AppText variant="captionStrong" color="primaryText" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
