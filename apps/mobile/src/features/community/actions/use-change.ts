import { useShowToast } from '../../../ui/index.ts';
import { describeError } from '../describe-error.ts';
import { type Change, useSendChangeMutation } from '../queries.ts';

/** Returns a function that sends a change, and reports its outcome in a toast. */
export function useChange(): (change: Change, successMessage?: string) => void {
  const [sendChange] = useSendChangeMutation();
  const showToast = useShowToast();
  return (change, successMessage) =>
    void sendChange(change).then(({ error }) => {
      const message = error ? describeError(error) : successMessage;
      if (message) showToast({ message });
    });
}
