import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/lib/api';
import { useServices } from '@/lib/services';
import { toastFailure, toastSuccess } from '@/lib/toast';

export interface Outcome {
  /** The toast's title once the work has succeeded. */
  done?: string;
  detail?: string;
  /** The toast's title if it fails. Without one, the caller shows `failure` in place. */
  failed?: string;
}

export interface Task {
  run: (work: () => Promise<unknown>, outcome?: Outcome) => void;
  busy: boolean;
  failure: string | null;
}

/** Something that a person starts and then waits for. Success is announced only after the fact. */
export function useTask(): Task {
  const { device } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ work }: Outcome & { work: () => Promise<unknown> }) => work(),
    onMutate: () => device.haptic('commit'),
    onSuccess: (_, { done, detail }) => done && toastSuccess(device, done, detail),
    onError: (reason, { failed }) =>
      failed ? toastFailure(device, failed, reason) : device.haptic('error'),
  });
  return {
    run: (work, outcome) => isPending || mutate({ work, ...outcome }),
    busy: isPending,
    failure: error && messageOf(error),
  };
}
