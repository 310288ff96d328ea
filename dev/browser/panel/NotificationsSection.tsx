import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SelectField, type SectionProps } from './controls';

const POLL_INTERVAL_MS = 10_000;

export function NotificationsSection({ controls }: SectionProps) {
  const { clock, notifications } = controls.device;
  const { store, deliverDueNotifications, pressNotification } = notifications;
  const { permission, promptResponse, displayed, scheduled } = useStore(store);

  useEffect(() => {
    deliverDueNotifications();
    const timer = setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
    const unsubscribe = clock.store.subscribe(deliverDueNotifications);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deliverDueNotifications]);

  return (
    <section aria-label="Notification center">
      <h2>Notification center</h2>
      {displayed.length === 0 && <p>Nothing is displayed.</p>}
      {displayed.map(notification => (
        <button
          key={notification.id}
          onClick={() => pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          <br />
          {notification.body}
        </button>
      ))}
      {displayed.length > 0 && (
        <div className="row">
          <button onClick={() => store.setState({ displayed: [] })}>
            Dismiss all
          </button>
        </div>
      )}
      {scheduled.map(({ id, title, fireAt }) => (
        <p key={id}>
          Scheduled for {format(fireAt, 'MMM d, h:mm a')}: {title}
        </p>
      ))}
      <SelectField
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        value={permission}
        onChange={value =>
          controls.changeInBackground(() =>
            store.setState({ permission: value }),
          )
        }
      />
      {permission === 'undetermined' && (
        <SelectField
          label="Response to the prompt"
          options={['granted', 'denied']}
          value={promptResponse}
          onChange={value => store.setState({ promptResponse: value })}
        />
      )}
    </section>
  );
}
