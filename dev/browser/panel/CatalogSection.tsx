import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import {
  catalogBehaviors,
  SAVINGS_PAGE_PATH,
  type CatalogBehavior,
} from '../../retailer/catalog/behaviors';
import { SelectField, type SectionProps } from './controls';

export function CatalogSection({ controls }: SectionProps) {
  const { retailerOrigin, configureRetailer } = controls;
  const [behavior, setBehavior] = useState<CatalogBehavior>('normal');

  // The server keeps its behavior across page reloads.
  useEffect(() => {
    fetch(`${retailerOrigin}/control/catalog`)
      .then(response => response.json())
      .then(state => setBehavior(state.behavior))
      .catch(noop);
  }, [retailerOrigin]);

  function changeBehavior(value: CatalogBehavior) {
    setBehavior(value);
    configureRetailer('catalog', { behavior: value });
  }

  return (
    <section>
      <h2>Offer catalog</h2>
      <SelectField
        label="Catalog response"
        options={catalogBehaviors}
        value={behavior}
        onChange={changeBehavior}
      />
      <p>The app asks at most every 6 hours: use “+6 hours” to refresh.</p>
      <p>
        The same offers as a savings page, for Settings → Catalog address:{' '}
        {retailerOrigin + SAVINGS_PAGE_PATH}
      </p>
    </section>
  );
}
