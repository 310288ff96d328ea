import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import {
  accountCalls,
  accountFaults,
  type FaultRule,
} from '../../retailer/account/faultRule';
import { TEST_LOGIN } from '../../retailer/account/settings';
import { CheckboxField, SelectField, type SectionProps } from './controls';

const MID_RUN_SKIP_COUNT = 5;

const tokenActions = [
  { label: 'Expire ID token', path: 'account/expire-id-tokens' },
  { label: 'Revoke sign-in', path: 'account/revoke-tokens' },
];

interface FaultOptionsProps {
  rule: FaultRule;
  onChange(rule: FaultRule): void;
}

function FaultOptions({ rule, onChange }: FaultOptionsProps) {
  return (
    <>
      <SelectField
        label="Affected requests"
        options={['all', ...accountCalls]}
        value={rule.call ?? 'all'}
        onChange={call =>
          onChange({ ...rule, call: call === 'all' ? undefined : call })
        }
      />
      <CheckboxField
        label={`Let ${MID_RUN_SKIP_COUNT} requests succeed first`}
        value={Boolean(rule.skipCount)}
        onChange={isMidRun =>
          onChange({ ...rule, skipCount: isMidRun ? MID_RUN_SKIP_COUNT : 0 })
        }
      />
      <CheckboxField
        label="Fail only once"
        value={rule.faultCount === 1}
        onChange={isSingle =>
          onChange({ ...rule, faultCount: isSingle ? 1 : undefined })
        }
      />
    </>
  );
}

export function AccountSection({ controls }: SectionProps) {
  const { configureRetailer, retailerOrigin } = controls;
  const [rule, setRule] = useState<FaultRule | null>(null);

  // The server keeps its rule across page loads.
  useEffect(() => {
    fetch(`${retailerOrigin}/control/account/fault`)
      .then(response => response.json())
      .then(body => setRule(body.rule), noop);
  }, [retailerOrigin]);

  function updateRule(nextRule: FaultRule | null) {
    setRule(nextRule);
    configureRetailer('account/fault', { rule: nextRule });
  }

  return (
    <section>
      <h2>Retailer account</h2>
      <p>
        Test login: <code>{TEST_LOGIN.email}</code> /{' '}
        <code>{TEST_LOGIN.password}</code>
      </p>
      <div className="row">
        {tokenActions.map(({ label, path }) => (
          <button key={path} onClick={() => configureRetailer(path, {})}>
            {label}
          </button>
        ))}
      </div>
      <SelectField
        label="Sync fault"
        options={['none', ...accountFaults]}
        value={rule?.fault ?? 'none'}
        onChange={fault =>
          updateRule(fault === 'none' ? null : { ...rule, fault })
        }
      />
      {rule && <FaultOptions rule={rule} onChange={updateRule} />}
    </section>
  );
}
