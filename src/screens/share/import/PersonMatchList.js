import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar} from '../../../components/cards/Avatar';
import {Notice} from '../../../components/feedback/Notice';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ScreenList} from '../../../components/lists/ScreenList';
import {joinDetails} from '../../../components/text/joinDetails';
import {selectPosition} from '../../../redux/selectors/positionSelectors';

function PersonMatchCard({match: {filePerson, localPerson, basis, isSamePerson}, onChange}) {
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, localPerson.positionId));

  function renderPerson({name, kind, isKindStated = true, team, externalId}, source) {
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(source, isKindStated && t(`common.kind.${kind}`), team, externalId)}
      />
    );
  }

  return (
    <RowGroup>
      {renderPerson(filePerson, t('files.matches.inFile'))}
      {renderPerson(localPerson, joinDetails(t('files.matches.onPhone'), position.title))}
      <CheckboxRow
        label={t('files.matches.samePersonLabel', {name: filePerson.name})}
        title={t('files.matches.samePerson')}
        titleVariant="label"
        subtitle={t(isSamePerson ? `files.matches.basis.${basis}` : 'files.matches.keptApart')}
        isChecked={isSamePerson}
        onChange={isChecked => onChange(filePerson.id, isChecked)}
      />
    </RowGroup>
  );
}

/** Lists a plan's uncertain `matches`. `onChange(filePersonId, isSamePerson)` reports the user's choice. */
export function PersonMatchList({matches, onChange}) {
  const {t} = useTranslation();
  return (
    <ScreenList
      hasItemGap
      data={matches}
      keyExtractor={match => match.filePerson.id}
      renderItem={({item}) => <PersonMatchCard match={item} onChange={onChange} />}
      ListHeaderComponent={<Notice message={t('files.matches.explanation')} />}
    />
  );
}
