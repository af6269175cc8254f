import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { refreshCalendar } from '@/services/calendar/refresh';
import { showFailure } from '../showFailure';

/** A change made outside a form: the screens follow it, and a failure is shown. */
export function useCalendarAction<Input = void, Result = unknown>(change: (input: Input) => Promise<Result>) {
  const services = useServices();
  return useMutation({
    mutationFn: (input: Input) => change(input),
    onError: showFailure,
    onSettled: () => refreshCalendar(services),
  });
}
