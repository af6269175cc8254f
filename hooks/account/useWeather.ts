import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { blurred } from '@/domain/coordinates';
import { readReply } from '@/lib/api/http';
import { weatherSchema } from '@/types/weather';
import { usePermission } from '../usePermission';

/** Never prompts by itself. `askForLocation` is there while the user has not decided. */
export function useWeather() {
  const { account, device } = useServices();
  const location = usePermission('location');

  const report = useQuery({
    queryKey: ['weather'],
    enabled: location.isAllowed,
    refetchInterval: 15 * MINUTE,
    async queryFn() {
      const { lat, lng } = blurred(await device.locate());
      return readReply(await account.transport(`/weather?lat=${lat}&lng=${lng}`), weatherSchema);
    },
  });

  return {
    weather: location.isAllowed && report.isSuccess ? report.data : undefined,
    askForLocation: location.status === 'notAsked' ? location.request : undefined,
  };
}
