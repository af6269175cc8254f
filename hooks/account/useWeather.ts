import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { blurred } from '@/domain/coordinates';
import { readReply } from '@/lib/api/http';
import { weatherSchema } from '@/types/weather';
import { usePermission } from '../usePermission';

/** Never prompts by itself. `askForLocation` is there while the user has not decided and the server has weather. */
export function useWeather() {
  const { account, device, trpc } = useServices();
  const location = usePermission('location');
  const isUndecided = location.status === 'notAsked';
  const features = useQuery(trpc.account.serverFeatures.queryOptions(undefined, { enabled: isUndecided }));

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
    askForLocation: isUndecided && features.data?.weather ? location.request : undefined,
  };
}
