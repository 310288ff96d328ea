import { useStore } from 'zustand';
import { storeBehaviors } from '../../fakes/billing';
import { CheckboxField, SelectField, type SectionProps } from './controls';

const statuses = ['none', 'preview', 'active', 'expired'] as const;

export function StoreSection({ controls }: SectionProps) {
  const { store } = controls.device.billing;
  const state = useStore(store);
  return (
    <section>
      <h2>App store</h2>
      <div className="row">
        Set status
        {statuses.map(status => (
          <button key={status} onClick={() => controls.setStatus(status)}>
            {status}
          </button>
        ))}
      </div>
      <SelectField
        label="Store behavior"
        options={storeBehaviors}
        value={state.behavior}
        onChange={behavior => store.setState({ behavior })}
      />
      <CheckboxField
        label="Owns a subscription on another phone"
        value={state.hasRestorablePurchase}
        onChange={hasRestorablePurchase =>
          store.setState({ hasRestorablePurchase })
        }
      />
    </section>
  );
}
