import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {StatusChip} from '../../../components/chips/StatusChip';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {ListRow} from '../../../components/lists/ListRow';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {joinDetails} from '../../../components/text/joinDetails';
import {SubmitNotice} from '../../../components/workspace/SubmitNotice';
import {SPACING} from '../../../constants/sizes';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {selectPerson} from '../../../redux/selectors/personSelectors';
import {selectPosition} from '../../../redux/selectors/positionSelectors';

/** One evaluation in the section `sectionKey`: attention, pending or ready. */
export function SubmitRow({evaluation, sectionKey, selection}) {
  const navigation = useNavigation();
  const {formatScore, formatShortDate} = useFormatters();
  const person = useSelector(state => selectPerson(state, evaluation.personId));
  const position = useSelector(state => selectPosition(state, evaluation.positionId));

  const score = formatScore(evaluation.score);
  const subtitle = joinDetails(evaluation.periodLabel, formatShortDate(evaluation.date));
  const rowProps = {
    label: `${person.name}, ${score}, ${joinDetails(position.title, subtitle)}`,
    title: person.name,
    subtitle,
    trailing: <AppText variant="subtitle">{score}</AppText>,
    children: <Caption numberOfLines={1}>{position.title}</Caption>,
  };

  if (sectionKey === 'ready') {
    return (
      <CheckboxRow
        {...rowProps}
        isChecked={selection.isSelected(evaluation)}
        onChange={isChecked => selection.setSelected([evaluation], isChecked)}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        chip={sectionKey === 'pending' && <StatusChip status="pending" />}
        hasChevron
        onPress={() => navigation.navigate(ROUTES.EVALUATION_RESULT, {evaluationId: evaluation.id})}
      />
      {sectionKey === 'attention' && (
        <View style={styles.notice}>
          <SubmitNotice evaluationId={evaluation.id} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingBottom: SPACING.md},
});
