import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from '../../../components/chips/Chip';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {Caption} from '../../../components/text/Caption';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  selectConflictingRecords,
  selectLastPullResult,
  selectNamesakes,
  selectRenamedRecords,
  selectUnusedRenamedPositions,
} from '../../../redux/selectors/standardsSelectors';
import {createRecordItems, RecordRow} from '../RecordRow';
import {ChangeCountRow, hasChangeCounts} from './ChangeCountRow';
import {NamesakeRow} from './NamesakeRow';
import {RemoveUnusedButton} from './RemoveUnusedButton';

/** The outcome of the latest pull that changed anything, and the follow-ups that are still open. */
export function PullResultList({header}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const pullResult = useSelector(selectLastPullResult);
  const conflictingRecords = useSelector(selectConflictingRecords);
  const renamedRecords = useSelector(selectRenamedRecords);
  const unusedPositions = useSelector(selectUnusedRenamedPositions);
  const namesakes = useSelector(selectNamesakes);

  const sections = [
    {
      key: 'changes',
      data: Object.entries(pullResult?.changes ?? {})
        .map(([id, changes]) => ({id, ...changes}))
        .filter(hasChangeCounts),
    },
    {key: 'conflicts', data: createRecordItems(conflictingRecords)},
    {key: 'renamed', data: createRecordItems(renamedRecords)},
    {
      key: 'namesakes',
      data: namesakes.map(namesake => ({
        id: `${namesake.localPerson.id}/${namesake.standardPerson.id}`,
        ...namesake,
      })),
    },
  ];

  function renderRow(item, {key}) {
    if (key === 'changes') {
      return <ChangeCountRow collectionName={item.id} changes={item} />;
    }
    if (key === 'namesakes') {
      return <NamesakeRow {...item} />;
    }
    const chip = unusedPositions.includes(item.record) && <Chip label={t('sync.pull.renamed.unused')} />;
    return <RecordRow collectionName={item.collectionName} record={item.record} chip={chip} />;
  }

  function renderHeader({key}) {
    return (
      <Column gap="sm">
        <SectionHeader
          title={t(`sync.pull.${key}.title`)}
          detail={key === 'changes' && formatDateTime(pullResult.receivedAt)}
        />
        {key !== 'changes' && <Caption>{t(`sync.pull.${key}.message`)}</Caption>}
        {key === 'renamed' && <RemoveUnusedButton positions={unusedPositions} />}
      </Column>
    );
  }

  return (
    <SectionCardList
      sections={sections.filter(({data}) => data.length > 0)}
      renderHeader={renderHeader}
      renderRow={renderRow}
      ListHeaderComponent={header}
    />
  );
}
