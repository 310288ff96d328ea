import { useState } from 'react';
import { useStore } from 'zustand';
import { symbologySchema, type Symbology } from '../../../src/types/barcode';
import { SelectField, type SectionProps } from './controls';

const sampleValues: Record<Symbology, string> = {
  upcA: '012345678905',
  upcE: '01234565',
  ean8: '96385074',
  ean13: '5901234123457',
  code39: 'CLUB-0042',
  code128: 'Item-00123456',
  itf: '00012345678905',
};

export function CameraSection({ controls }: SectionProps) {
  const { camera } = controls.device;
  const { access } = useStore(camera.store);
  const [symbology, setSymbology] = useState<Symbology>('upcA');
  const [value, setValue] = useState(sampleValues.upcA);

  function selectSymbology(selected: Symbology) {
    setSymbology(selected);
    setValue(sampleValues[selected]);
  }

  return (
    <section>
      <h2>Camera</h2>
      <SelectField
        label="Access"
        options={['granted', 'denied', 'unavailable']}
        value={access}
        onChange={selected => camera.store.setState({ access: selected })}
      />
      <SelectField
        label="Symbology"
        options={symbologySchema.options}
        value={symbology}
        onChange={selectSymbology}
      />
      <label>
        Encoded value
        <input value={value} onChange={event => setValue(event.target.value)} />
      </label>
      <button onClick={() => camera.emitScan({ symbology, value })}>
        Send to the open scanner
      </button>
    </section>
  );
}
