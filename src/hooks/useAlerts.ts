import { useMutation, useQuery } from '@tanstack/react-query';
import { useOpenAppSettings } from './useOpenAppSettings';
import { useServices } from './useServices';

export function useAlertHistory() {
  const { alerts } = useServices();
  return useQuery({
    queryKey: ['alerts', 'history'],
    queryFn: alerts.getHistory,
    meta: { topics: ['alertLog', 'entitlement'] },
  });
}

/** `changePermission` shows the system prompt the first time, and system settings after that. */
export function useNotificationPermission() {
  const { alerts } = useServices();
  const openAppSettings = useOpenAppSettings();
  const { data: permission } = useQuery({
    queryKey: ['alerts', 'permission'],
    queryFn: alerts.getPermission,
    meta: { topics: ['foreground', 'notificationPermission'] },
  });
  const request = useMutation({
    mutationFn: alerts.requestPermission,
    onError: openAppSettings,
  });
  const changePermission = () =>
    permission === 'undetermined' ? request.mutate() : openAppSettings();
  return { permission, changePermission };
}
