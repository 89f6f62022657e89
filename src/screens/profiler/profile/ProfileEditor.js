import {getSuggestedProfile} from '@facetwise/domain/catalog/seedPositions.js';
import {MAX_PROFILE_FACET_COUNT} from '@facetwise/domain/limits.js';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {showToast} from '../../../components/feedback/showToast';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Footer} from '../../../components/layout/Footer';
import {CardList} from '../../../components/lists/CardList';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {ROUTES} from '../../../navigation/routeNames';
import {saveProfile} from '../../../redux/slices/positionsSlice';
import {ProfileFacetRow} from './ProfileFacetRow';
import {ShareCard} from './ShareCard';
import {useProfileDraft} from './useProfileDraft';

export function ProfileEditor({position, addedFacetId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchChange = useDispatchChange();
  const {profile, facets, hasChanges, addFacet, addLeadingFacet, removeFacet, setWeight, replaceProfile} =
    useProfileDraft(position.profile);
  const releaseGuard = useUnsavedChangesGuard(hasChanges);
  const suggestedProfile = getSuggestedProfile(position.seedKey);
  const isFull = profile.length >= MAX_PROFILE_FACET_COUNT;
  const limitMessage = t('profiler.profile.limitReached', {maxCount: MAX_PROFILE_FACET_COUNT});

  useEffect(() => {
    if (addedFacetId) {
      addLeadingFacet(addedFacetId);
    }
  }, [addedFacetId, addLeadingFacet]);

  function toggleFacet(facetId, isChecked) {
    if (!isChecked) {
      removeFacet(facetId);
    } else if (!isFull) {
      addFacet(facetId);
    } else {
      showToast(limitMessage, 'error');
    }
  }

  function handleSave() {
    const sortedProfile = [...profile].sort((first, second) => second.weight - first.weight);
    if (dispatchChange(saveProfile({id: position.id, profile: sortedProfile}), t('profiler.profile.saved'))) {
      releaseGuard();
      navigation.goBack();
    }
  }

  const header = (
    <Column gap="lg">
      <ShareCard
        profile={profile}
        action={
          suggestedProfile && (
            <LinkButton
              label={t('profiler.profile.useSuggested')}
              onPress={() => replaceProfile(suggestedProfile)}
            />
          )
        }
      />
      <SectionHeader
        title={t('profiler.facets.title')}
        action={
          <LinkButton
            icon="plus"
            label={t('profiler.facets.add')}
            onPress={() => navigation.navigate(ROUTES.FACET_EDITOR, {isForProfile: true})}
          />
        }
      />
    </Column>
  );

  return (
    <>
      <CardList
        data={facets}
        ListHeaderComponent={header}
        renderRow={facet => (
          <ProfileFacetRow
            facet={facet}
            profile={profile}
            onToggle={isChecked => toggleFacet(facet.id, isChecked)}
            onWeightChange={weight => setWeight(facet.id, weight)}
          />
        )}
      />
      <Footer hint={profile.length === 0 ? t('profiler.profile.emptyHint') : isFull && limitMessage}>
        <Button label={t('common.save')} isDisabled={profile.length === 0} onPress={handleSave} />
      </Footer>
    </>
  );
}
