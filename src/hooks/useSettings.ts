import { useMutation, useQuery } from '@tanstack/react-query';
import type { Period, Settings } from '../types/settings';
import { useAppStore } from './appStore';
import { createRequiredContext } from './createRequiredContext';
import { showSaveError } from './toastStore';
import { useServices } from './useServices';

/** Settings load before the first screen, so screens read them synchronously. */
export const [SettingsContext, useSettings] =
  createRequiredContext<Settings>('SettingsContext');

export function useSettingsQuery() {
  const { settings } = useServices();
  return useQuery({
    queryKey: ['settings'],
    queryFn: settings.getSettings,
    meta: { topics: ['settings'] },
  });
}

export function useSetSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useServices();
  return useMutation({
    mutationFn: (value: Settings[Name]) => settings.setSetting(name, value),
    onError: showSaveError,
  }).mutate;
}

/** The period shared by Home and Spending, remembered across launches. */
export function usePeriod(): [Period, (period: Period) => void] {
  const storedPeriod = useSettings().period;
  const activePeriod = useAppStore(state => state.activePeriod);
  const storePeriod = useSetSetting('period');

  function setPeriod(period: Period) {
    useAppStore.setState({ activePeriod: period });
    storePeriod(period);
  }

  return [activePeriod ?? storedPeriod, setPeriod];
}
