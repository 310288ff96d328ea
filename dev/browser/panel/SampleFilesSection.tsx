import { useState } from 'react';
import { sampleLabelsByFileName } from '../../samples/fileNames';
import type { SectionProps } from './controls';

export function SampleFilesSection({ controls }: SectionProps) {
  const { files, incomingFiles } = controls.device;
  const [notice, setNotice] = useState('');

  async function sendSample(fileName: string) {
    const url = `${controls.retailerOrigin}/samples/${fileName}`;
    const response = await fetch(url);
    incomingFiles.emitFile(files.addFile(fileName, await response.blob()));

    const { settings } = await controls.getServices();
    const { hasCompletedOnboarding } = await settings.getSettings();
    setNotice(
      hasCompletedOnboarding
        ? ''
        : `Sent ${fileName}. Press "Import receipt" in the app to see it.`,
    );
  }

  return (
    <section>
      <h2>Sample files</h2>
      <p>
        Fictional receipts dated from today, sent as with "Open in Haulbook".
      </p>
      <div className="row">
        {Object.entries(sampleLabelsByFileName).map(([fileName, label]) => (
          <button
            key={fileName}
            onClick={() =>
              sendSample(fileName).catch(error => setNotice(String(error)))
            }
          >
            {label}
          </button>
        ))}
      </div>
      {notice && <p role="status">{notice}</p>}
    </section>
  );
}
