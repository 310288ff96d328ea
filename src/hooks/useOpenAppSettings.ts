import { showToast } from './toastStore';
import { useDevice } from './useDevice';

export function useOpenAppSettings(): () => void {
  const { links } = useDevice();
  return () => {
    links
      .openAppSettings()
      .catch(() => showToast("Couldn't open this phone's settings."));
  };
}
