import { useQuery } from '@tanstack/react-query';
import type { AlertPermission } from '@/lib/device/device';
import { useServices } from '@/lib/services';

export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  ask: () => Promise<void>;
} {
  const { alerts } = useServices().device;
  const { data, refetch } = useQuery({
    queryKey: ['alert-permission'],
    queryFn: alerts.permission,
    meta: { fleeting: true },
  });
  return {
    permission: data,
    ask: async () => {
      await alerts.requestPermission();
      await refetch();
    },
  };
}
