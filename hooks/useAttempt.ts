import { showFailure } from './showFailure';

/** Shows the action's failure, and resolves with whether it worked. */
export function useAttempt() {
  return (action: Promise<unknown>) =>
    action.then(
      () => true,
      (error: unknown) => {
        showFailure(error);
        return false;
      },
    );
}
