import {MAX_PROFILE_FACET_COUNT} from '@facetwise/domain/limits.js';
import {hasFacet, isLive} from '@facetwise/domain/records.js';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectFacets, selectFacetsById} from '../../../redux/selectors/facetSelectors';

const DEFAULT_WEIGHT = 5;

function hasSameEntries(profile, otherProfile) {
  const otherWeights = new Map(otherProfile.map(({facetId, weight}) => [facetId, weight]));
  return (
    profile.length === otherProfile.length &&
    profile.every(({facetId, weight}) => otherWeights.get(facetId) === weight)
  );
}

/** Holds the unsaved changes to `savedProfile`, and lists the `facets` to offer. */
export function useProfileDraft(savedProfile) {
  const catalogFacets = useSelector(selectFacets);
  const facetsById = useSelector(selectFacetsById);
  const [entries, setEntries] = useState(savedProfile);
  // These facets are listed first. Toggling a checkbox leaves them unchanged, so that rows do not move.
  const [leadingEntries, setLeadingEntries] = useState(savedProfile);

  // An unedited profile follows a pull. Otherwise Save would restore the weights that the pull replaced.
  const [baseProfile, setBaseProfile] = useState(savedProfile);
  if (savedProfile !== baseProfile) {
    setBaseProfile(savedProfile);
    if (hasSameEntries(entries, baseProfile)) {
      setEntries(savedProfile);
    }
  }

  // A pull can withdraw a facet while the profile is being edited.
  const profile = entries.filter(({facetId}) => isLive(facetsById[facetId]));

  function isOffered(facet) {
    return !facet.hidden || hasFacet(savedProfile, facet.id);
  }

  const addFacet = useCallback(facetId => {
    setEntries(currentEntries =>
      hasFacet(currentEntries, facetId) || currentEntries.length >= MAX_PROFILE_FACET_COUNT
        ? currentEntries
        : [...currentEntries, {facetId, weight: DEFAULT_WEIGHT}],
    );
  }, []);

  const addLeadingFacet = useCallback(
    facetId => {
      addFacet(facetId);
      setLeadingEntries(currentEntries => [
        {facetId},
        ...currentEntries.filter(entry => entry.facetId !== facetId),
      ]);
    },
    [addFacet],
  );

  function removeFacet(facetId) {
    setEntries(profile.filter(entry => entry.facetId !== facetId));
  }

  function setWeight(facetId, weight) {
    setEntries(profile.map(entry => (entry.facetId === facetId ? {facetId, weight} : entry)));
  }

  function replaceProfile(newProfile) {
    const offeredEntries = newProfile.filter(({facetId}) => isOffered(facetsById[facetId]));
    setEntries(offeredEntries);
    setLeadingEntries(offeredEntries);
  }

  const facets = [
    ...leadingEntries.map(({facetId}) => facetsById[facetId]).filter(isLive),
    ...catalogFacets.filter(facet => isOffered(facet) && !hasFacet(leadingEntries, facet.id)),
  ];
  const hasChanges = !hasSameEntries(profile, savedProfile);

  return {profile, facets, hasChanges, addFacet, addLeadingFacet, removeFacet, setWeight, replaceProfile};
}
