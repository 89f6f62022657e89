import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Avatar} from '../../../components/cards/Avatar';
import {showToast} from '../../../components/feedback/showToast';
import {Row} from '../../../components/layout/Row';
import {ListRow} from '../../../components/lists/ListRow';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {Caption} from '../../../components/text/Caption';
import {SPACING} from '../../../constants/sizes';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {moveEvaluations} from '../../../redux/slices/standardsSlice';
import {usePersonDetails} from '../usePersonDetails';

/** Offers to move the editable evaluations of `localPerson` to the standard person of the same name. */
export function NamesakeRow({localPerson, standardPerson, evaluationCount}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const getPersonDetails = usePersonDetails();
  const actionLabel = t('sync.pull.namesakes.move', {count: evaluationCount});

  function handleConfirm() {
    dispatch(moveEvaluations({localPersonId: localPerson.id, standardPersonId: standardPerson.id}));
    showToast(t('sync.pull.namesakes.done', {count: evaluationCount}));
  }

  function confirmMove() {
    openSheet(
      <ConfirmationSheet
        icon="account-switch-outline"
        title={t('sync.pull.namesakes.confirmTitle')}
        message={t('sync.pull.namesakes.confirmMessage', {name: standardPerson.name})}
        confirmLabel={t('sync.pull.namesakes.action')}
        onConfirm={handleConfirm}
      />,
    );
  }

  return (
    <ListRow leading={<Avatar name={standardPerson.name} />} title={standardPerson.name}>
      <Caption numberOfLines={3}>
        {t('sync.pull.namesakes.local', {details: getPersonDetails(localPerson)})}
      </Caption>
      <Caption numberOfLines={3}>
        {t('sync.pull.namesakes.standard', {details: getPersonDetails(standardPerson)})}
      </Caption>
      <Row style={styles.action}>
        <LinkButton label={actionLabel} trailingIcon="chevron-right" onPress={confirmMove} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The link's touch target extends into the row's padding.
  action: {marginBottom: -SPACING.md},
});
