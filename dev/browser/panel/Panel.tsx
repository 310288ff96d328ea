import { useWindowDimensions } from 'react-native';
import { AccountSection } from './AccountSection';
import { CameraSection } from './CameraSection';
import { CatalogSection } from './CatalogSection';
import { NotificationsSection } from './NotificationsSection';
import { SampleFilesSection } from './SampleFilesSection';
import { StoreSection } from './StoreSection';
import { SystemSection } from './SystemSection';
import type { SectionProps } from './controls';

/** Matches the media query in page.css. */
const MIN_WINDOW_WIDTH = 900;

export function Panel({ controls }: SectionProps) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <>
      <h1>Developer panel</h1>
      <p>Controls the fakes for the phone, the app store and the retailer.</p>
      <SampleFilesSection controls={controls} />
      <NotificationsSection controls={controls} />
      <SystemSection controls={controls} />
      <StoreSection controls={controls} />
      <CatalogSection controls={controls} />
      <AccountSection controls={controls} />
      <CameraSection controls={controls} />
    </>
  );
}
