import dayjs from "dayjs";
import { useEffect, useReducer } from "react";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../src/domain/time";
import { createStore } from "../src/redux/store";
import { restoreData } from "../src/redux/thunks/restore";
import { clearDevState, updateDevState, useDevState } from "./devState";
import LiveActivityView from "./LiveActivityView";
import { createSampleData } from "./sampleData";
import { services } from "./services";
import { advanceClock, clock, setClockFrozen, simulateReturnToApp } from "./services/clock";

const CLOCK_STEPS = {
  "+1 min": MINUTE_MS,
  "+5 min": 5 * MINUTE_MS,
  "+10 min": 10 * MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+3 hours": 3 * HOUR_MS,
  "+1 day": DAY_MS,
  "+14 days": 14 * DAY_MS,
  "−10 min": -10 * MINUTE_MS,
  "−14 days": -14 * DAY_MS,
};
const FAULT_LABELS = {
  areWritesFailing: "Storage writes fail",
  areReadsFailing: "Storage reads fail",
  areReadsSlow: "Storage reads are slow",
  isStoredDataNewer: "Stored data is newer (after a reload)",
  isSharingFailing: "Sharing fails",
  isPickerFailing: "The date picker fails to render",
};
const PURCHASE_OUTCOMES = ["purchased", "cancelled", "failed"];
const PURCHASE_DELAYS_MS = [0, 1000, 5000, 70_000];

async function loadSampleData() {
  const source = { data: createSampleData(clock.getNow()), exportedAt: clock.getNow() };
  await createStore(services).dispatch(restoreData(source));
  location.reload();
}

async function resetToFreshInstall() {
  for (const storage of [services.storage, services.safetyStorage]) {
    await storage.removeMany(await storage.getAllKeys());
    // A read waits for the removal's transaction, which the reload would otherwise abort.
    await storage.getAllKeys();
  }
  clearDevState();
  location.reload();
}

function Checkbox({ label, isChecked, onChange }) {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} />
      {label}
    </label>
  );
}

function Select({ label, name, options }) {
  const selectedValue = useDevState()[name];
  const handleChange = ({ target }) => updateDevState({ [name]: options[target.selectedIndex] });
  return (
    <label>
      {label}
      <select value={selectedValue} onChange={handleChange}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export default function DevPanel() {
  const devState = useDevState();
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const getFlagProps = (name) => ({
    isChecked: devState[name],
    onChange: (isChecked) => simulateReturnToApp({ [name]: isChecked }),
  });

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <h2>Data</h2>
      <button onClick={loadSampleData}>Load sample data</button>
      <button onClick={resetToFreshInstall}>Reset to a fresh install</button>

      <h2>Clock</h2>
      <p className="hint">{dayjs(clock.getNow()).format("ddd YYYY-MM-DD HH:mm:ss")}</p>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => advanceClock(durationMs)}>
          {label}
        </button>
      ))}
      <Checkbox
        label="Freeze the clock"
        isChecked={devState.frozenAt !== null}
        onChange={setClockFrozen}
      />

      <h2>Store purchase</h2>
      <Select label="Outcome" name="purchaseOutcome" options={PURCHASE_OUTCOMES} />
      <Select label="Delay in ms" name="purchaseDelayMs" options={PURCHASE_DELAYS_MS} />

      <h2>Lock screen</h2>
      <LiveActivityView activity={devState.liveActivity} now={clock.getNow()} />
      <Checkbox label="Disabled by the system" {...getFlagProps("isLiveActivityDisabled")} />

      <h2>Faults</h2>
      {Object.entries(FAULT_LABELS).map(([name, label]) => (
        <Checkbox key={name} label={label} {...getFlagProps(name)} />
      ))}
    </aside>
  );
}
