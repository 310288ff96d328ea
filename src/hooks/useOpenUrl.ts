import { showToast } from './toastStore';
import { useDevice } from './useDevice';

export function useOpenUrl(): (url: string) => void {
  const { links } = useDevice();
  return url => {
    links.openUrl(url).catch(() => showToast("Couldn't open that link."));
  };
}
