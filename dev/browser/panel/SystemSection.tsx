import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { CheckboxField, type SectionProps } from './controls';

const timeSteps = [
  { label: '+6 hours', durationMs: 6 * millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+28 days', durationMs: 28 * millisecondsInDay },
];

export function SystemSection({ controls }: SectionProps) {
  const { backgroundTask, brightness, clock, connectivity, links } =
    controls.device;
  const { isOnline } = useStore(connectivity.store);
  const { isMaximized } = useStore(brightness.store);
  const { openedUrls } = useStore(links.store);
  const { offsetMs } = useStore(clock.store);

  // The retailer dates its offers and sample files from the phone's date.
  useEffect(() => {
    controls.configureRetailer('clock', { offsetMs }).catch(noop);
  }, [controls, offsetMs]);

  return (
    <section>
      <h2>Phone</h2>
      <CheckboxField
        label="Airplane mode"
        value={!isOnline}
        onChange={isOffline => connectivity.setOnline(!isOffline)}
      />
      <label>
        Date and time
        <input
          type="datetime-local"
          value={format(clock.getTime(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) =>
            target.value && controls.setTime(target.value)
          }
        />
      </label>
      <div className="row">
        {timeSteps.map(({ label, durationMs }) => (
          <button
            key={label}
            onClick={() => controls.setTime(clock.getTime() + durationMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => controls.setTime(Date.now())}>Now</button>
      </div>
      <div className="row">
        <button onClick={() => controls.changeInBackground(noop)}>
          Leave the app and return
        </button>
        <button onClick={backgroundTask.runTask}>Run background task</button>
      </div>
      <p>Brightness: {isMaximized ? 'maximum' : 'normal'}</p>
      {openedUrls.length > 0 && <p>Last link opened: {openedUrls.at(-1)}</p>}
    </section>
  );
}
