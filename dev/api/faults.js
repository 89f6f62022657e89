import {setTimeout as waitForTimeout} from 'node:timers/promises';
import {ApiError} from '../../server/errors.js';

export const NO_FAULTS = {isFailing: false, delayMs: 0};

/** Delays or fails every request outside /dev/ according to the current values of `faults`. */
export function addFaultHook(app, faults) {
  app.addHook('onRequest', async request => {
    if (request.url.startsWith('/dev/')) {
      return;
    }
    if (faults.delayMs > 0) {
      await waitForTimeout(faults.delayMs);
    }
    if (faults.isFailing) {
      throw new ApiError('unavailable', 'the dev fault isFailing is true');
    }
  });
}
