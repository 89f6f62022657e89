import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {enqueuePull} from '../../redux/slices/syncQueueSlice';
import {PULL_ID} from '../../redux/slices/syncRecords';
import {retryStorageWrite} from '../../redux/thunks/retryStorageWrite';
import {ApiError} from '../../services/api/ApiError';
import {startPhone} from '../workspace/startPhone';
import {findMissingReferences} from './findMissingReferences';

/**
 * Applies each write key by key, and checks the references after every key. A large write is split into chunks at
 * arbitrary keys, so the app can be stopped after any of them.
 */
function observeStorage(phone) {
  const {storage} = phone.platform;
  const {setMany} = storage;
  const valuesByKey = new Map(
    Object.entries(storage.getEntries()).map(([key, json]) => [key, JSON.parse(json)]),
  );

  storage.setMany = async entries => {
    const writtenEntries = Object.entries(entries).slice(0, phone.keyCountUntilCrash);
    await setMany(Object.fromEntries(writtenEntries));
    for (const [key, json] of writtenEntries) {
      const value = JSON.parse(json);
      valuesByKey.set(key, value);
      phone.model.violations.push(...findMissingReferences(valuesByKey));
      if (value && key.startsWith('syncQueue/') && value.id !== PULL_ID) {
        phone.model.queuedIds.add(value.id);
      }
    }
    phone.keyCountUntilCrash -= writtenEntries.length;
    if (phone.keyCountUntilCrash === 0) {
      phone.killApp();
      await new Promise(() => {});
    }
  };
}

/** Returns a phone with one complete evaluation, and the `model` of what must hold for it. */
export async function startModelPhone(api, role) {
  const ids = {positionId: `${role}-position`, personId: `${role}-person`};
  const evaluation = buildEvaluation({id: `${role}-evaluation`, ...ids});
  const phone = await startPhone(api, {
    role,
    positions: [buildPosition({id: ids.positionId})],
    people: [buildPerson({id: ids.personId, positionId: ids.positionId})],
    evaluations: [evaluation],
  });
  await phone.dispatchAndWait(enqueuePull());
  let createdIdCount = 0;

  Object.assign(phone, {
    loginName: role,
    login: TEST_LOGINS[role],
    keyCountUntilCrash: Infinity,
    model: {
      // By evaluation id: the stored score, then each later one that a crash may lose. Null is no score.
      allowedScores: new Map([[evaluation.id, [evaluation.score]]]),
      queuedIds: new Set(),
      violations: [],
    },
    createId() {
      createdIdCount += 1;
      return `${role}-${createdIdCount}`;
    },
    expectScore(id, score) {
      phone.model.allowedScores.set(id, [...(phone.model.allowedScores.get(id) ?? [null]), score]);
    },
    /** Lets `operation` overlap later commands. It may fail only with an ApiError. */
    runInBackground(operation) {
      operation.catch(error => {
        if (!(error instanceof ApiError)) {
          phone.model.violations.push(error.stack);
        }
      });
    },
    async repairStorage() {
      phone.platform.storage.setWritesFailing(false);
      await phone.dispatchAndWait(retryStorageWrite());
    },
    /** Restarts the app. If it had stored everything, only the latest scores remain allowed. */
    async restartAndCheckScores() {
      await phone.waitUntilIdle();
      const isStorageCurrent = phone.keyCountUntilCrash > 0 && !phone.getState().storageStatus.hasWriteFailed;
      phone.keyCountUntilCrash = Infinity;
      await phone.restartApp();
      for (const [id, scores] of phone.model.allowedScores) {
        const score = phone.getState().evaluations[id]?.score ?? null;
        expect(isStorageCurrent ? scores.slice(-1) : scores).toContain(score);
        phone.model.allowedScores.set(id, [score]);
      }
    },
  });
  observeStorage(phone);
  return phone;
}
