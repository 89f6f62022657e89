import {isStandard} from '@facetwise/domain/standards/standardItems.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {StandardMark} from '../../../components/chips/StandardMark';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {ListRow} from '../../../components/lists/ListRow';
import {Caption} from '../../../components/text/Caption';
import {Icon} from '../../../components/text/Icon';
import {SPACING} from '../../../constants/sizes';

/**
 * A local position or person to choose, or a standard one to withdraw. `isRequired` marks a position that is
 * published because a person in the publish has it.
 */
export function PublishRow({record, details, selection, isRequired, onWithdraw}) {
  const {t} = useTranslation();
  const name = record.title ?? record.name;
  const rowProps = {title: name, titleVariant: 'label', subtitle: details};

  if (isStandard(record)) {
    return (
      <ListRow
        {...rowProps}
        leading={<Icon name="cloud-check-outline" color="successText" />}
        accessory={
          <View style={styles.action}>
            <LinkButton
              label={t('sync.withdraw.action')}
              accessibilityLabel={t('sync.withdraw.label', {name})}
              onPress={onWithdraw}
            />
          </View>
        }
      >
        <StandardMark record={record} />
      </ListRow>
    );
  }
  return (
    <CheckboxRow
      {...rowProps}
      isChecked={isRequired || selection.isSelected(record)}
      isDisabled={isRequired}
      onChange={isChecked => selection.setSelected([record], isChecked)}
    >
      {isRequired && <Caption>{t('sync.publish.required')}</Caption>}
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  action: {paddingLeft: SPACING.md},
});
