import {clearPhoneData, loadSampleData} from '../phoneData';
import {isAirplaneModeOn, setAirplaneMode} from '../platform/connectivity';

export function PhoneControls({phoneName, onRestart}) {
  return (
    <section aria-label={`Phone: ${phoneName}`}>
      <h2>Phone: {phoneName}</h2>
      <label>
        Offline
        <input
          type="checkbox"
          defaultChecked={isAirplaneModeOn(phoneName)}
          onChange={event => setAirplaneMode(phoneName, event.target.checked)}
        />
      </label>
      <div className="row">
        <button onClick={() => onRestart(phoneName, loadSampleData)}>Load sample data</button>
        <button onClick={() => onRestart(phoneName, clearPhoneData)}>Reset</button>
      </div>
    </section>
  );
}
