import {isLive, isProfiled} from '../records.js';
import {createUpdatedRecord} from './importedRecords.js';

function getProfileKey(profile) {
  return profile
    .map(({facetId, weight}) => `${facetId}:${weight}`)
    .sort()
    .join();
}

/**
 * Compares the profiles of `filePositions`, whose ids are local ones, with the phone's. An unprofiled position takes
 * the file's profile. Two different profiles are a conflict, in which the phone's is kept unless `fileProfileChoices`
 * is true for the position's id. A standard that the user cannot edit is a locked conflict.
 */
export function planProfileImport(filePositions, phone, {fileProfileChoices = {}, timestamp}) {
  const updatedPositions = [];
  const profileConflicts = [];
  for (const {id, profile} of filePositions.filter(isLive).filter(isProfiled)) {
    const position = phone.positions[id];
    if (!isLive(position) || getProfileKey(position.profile) === getProfileKey(profile)) {
      continue;
    }
    const isLocked = !phone.canEditRecord(position);
    const isConflict = isLocked || isProfiled(position);
    const usesFileProfile = !isLocked && (fileProfileChoices[id] ?? !isConflict);
    if (isConflict) {
      profileConflicts.push({
        positionId: id,
        localProfile: position.profile,
        fileProfile: profile,
        isLocked,
        usesFileProfile,
      });
    }
    if (usesFileProfile) {
      updatedPositions.push(createUpdatedRecord(position, {profile, updatedAt: timestamp}));
    }
  }
  return {updatedPositions, profileConflicts};
}
