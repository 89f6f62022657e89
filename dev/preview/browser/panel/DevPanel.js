import {useState} from 'react';
import {ApiControls} from './ApiControls';
import {PhoneControls} from './PhoneControls';

const SECOND_PHONE_NAME = 'second';
const SCREEN_SIZES = [
  {width: 390, height: 844},
  {width: 320, height: 568},
  {width: 430, height: 932},
];

export function DevPanel({apiUrl, firstPhoneName}) {
  const [screenSizeIndex, setScreenSizeIndex] = useState(0);
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const [stoppedPhoneName, setStoppedPhoneName] = useState(null);
  const phoneNames = hasSecondPhone ? [...new Set([firstPhoneName, SECOND_PHONE_NAME])] : [firstPhoneName];

  // The app is unloaded first, so that it cannot write while its storage is replaced.
  async function restartPhone(phoneName, replaceData) {
    setStoppedPhoneName(phoneName);
    try {
      await replaceData(phoneName);
    } finally {
      setStoppedPhoneName(null);
    }
  }

  return (
    <main className="dev-panel">
      {phoneNames.map(phoneName => (
        <iframe
          key={phoneName}
          title={`Phone: ${phoneName}`}
          src={
            phoneName === stoppedPhoneName
              ? 'about:blank'
              : `/?${new URLSearchParams({phone: phoneName, apiUrl})}`
          }
          {...SCREEN_SIZES[screenSizeIndex]}
        />
      ))}
      <aside>
        <h1>
          <img src="/images/mark.svg" alt="" width="36" height="36" />
          Facetwise preview
        </h1>
        <section>
          <label>
            Screen size
            <select
              value={screenSizeIndex}
              onChange={event => setScreenSizeIndex(Number(event.target.value))}
            >
              {SCREEN_SIZES.map(({width, height}, index) => (
                <option key={width} value={index}>
                  {width} × {height}
                </option>
              ))}
            </select>
          </label>
          <label>
            Second phone
            <input
              type="checkbox"
              checked={hasSecondPhone}
              onChange={event => setHasSecondPhone(event.target.checked)}
            />
          </label>
        </section>
        {phoneNames.map(phoneName => (
          <PhoneControls key={phoneName} phoneName={phoneName} onRestart={restartPhone} />
        ))}
        <ApiControls apiUrl={apiUrl} />
      </aside>
    </main>
  );
}
