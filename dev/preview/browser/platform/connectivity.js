// `storage` fires in the phone's iframe when the panel changes airplane mode.
const CHANGE_EVENT_NAMES = ['online', 'offline', 'storage'];

function getAirplaneModeKey(phoneName) {
  return `facetwise:${phoneName}:airplaneMode`;
}

export function isAirplaneModeOn(phoneName) {
  return localStorage.getItem(getAirplaneModeKey(phoneName)) === 'true';
}

export function setAirplaneMode(phoneName, isOn) {
  localStorage.setItem(getAirplaneModeKey(phoneName), String(isOn));
  // The browser fires `storage` only in other documents.
  window.dispatchEvent(new Event('storage'));
}

function isPhoneOnline(phoneName) {
  return navigator.onLine && !isAirplaneModeOn(phoneName);
}

/** Makes every XMLHttpRequest of this page end in a network error while airplane mode is on. */
export function failRequestsInAirplaneMode(phoneName) {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (isAirplaneModeOn(phoneName)) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };
}

export function createConnectivity(phoneName) {
  function addListener(listener) {
    let reportedIsOnline = null;

    function reportChange() {
      const isOnline = isPhoneOnline(phoneName);
      if (isOnline !== reportedIsOnline) {
        reportedIsOnline = isOnline;
        listener(isOnline);
      }
    }

    reportChange();
    CHANGE_EVENT_NAMES.forEach(eventName => window.addEventListener(eventName, reportChange));
    return () => CHANGE_EVENT_NAMES.forEach(eventName => window.removeEventListener(eventName, reportChange));
  }

  return {subscribe: addListener};
}
