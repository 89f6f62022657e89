import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AddButton} from '../../../components/buttons/AddButton';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {NoMatchState} from '../../../components/feedback/NoMatchState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {updateSettings} from '../../../redux/slices/settingsSlice';
import {PeopleListHeader} from './PeopleListHeader';
import {PersonRow} from './PersonRow';
import {usePeopleFilters} from './usePeopleFilters';

export function PeopleList({kind, onClearKind}) {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const filters = usePeopleFilters(kind);

  function clearFilters() {
    filters.setQuery('');
    filters.setProgress(null);
    dispatch(updateSettings({teamFilter: null}));
    onClearKind();
  }

  function renderPositionHeader({position, data}) {
    const rankingLink = (
      <LinkButton
        icon="podium"
        label={t('results.ranking.title')}
        accessibilityLabel={t('results.ranking.of', {title: position.title})}
        onPress={() => navigation.navigate(ROUTES.RANKING, {positionId: position.id})}
      />
    );
    return <SectionHeader title={position.title} detail={formatCount(data.length)} action={rankingLink} />;
  }

  return (
    <>
      <SectionCardList
        hasAddButton
        sections={filters.sections}
        renderHeader={renderPositionHeader}
        renderRow={({person, latestEvaluation, draft}) => (
          <PersonRow
            person={person}
            latestEvaluation={latestEvaluation}
            draft={draft}
            periodLabel={filters.periodLabel}
          />
        )}
        ListHeaderComponent={<PeopleListHeader filters={filters} />}
        ListEmptyComponent={<NoMatchState onClear={clearFilters} />}
      />
      <AddButton
        label={t('evaluator.people.add')}
        onPress={() => navigation.navigate(ROUTES.PERSON_FORM, {kind})}
      />
    </>
  );
}
