import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import { type FormReading, Refusal } from '@/domain';
import { messageOf } from '@/lib/api';
import { useServices } from '@/lib/services';
import { type Outcome, useTask } from './useTask';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  problem: string | undefined;
}

export interface CheckedForm<Values> {
  values: Values;
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  submit: () => void;
  busy: boolean;
  /** Whether any value differs from `initial`. */
  isDirty: boolean;
  /** What went wrong that belongs to no field. */
  failure: string | null;
  firstProblem: string | undefined;
}

interface FormOptions<Values, Result> extends Outcome {
  initial: Values;
  /** One of the readers of domain/, so that the form and the server agree. */
  read: (values: Values) => FormReading<Result>;
  send: (result: Result) => Promise<unknown>;
}

/** Form state that shows client and server validation errors beside their fields. */
export function useCheckedForm<Values extends FieldValues, Result extends FieldValues>({
  initial,
  read,
  send,
  ...outcome
}: FormOptions<Values, Result>): CheckedForm<Values> {
  const { device } = useServices();
  const task = useTask();
  const { control, formState, handleSubmit, setError, setValue, trigger } = useForm<
    Values,
    unknown,
    Result
  >({
    defaultValues: initial as DefaultValues<Values>,
    resolver: (typed) => {
      const { value, problems } = read(typed);
      if (!problems) return { values: value, errors: {} };
      const errors = Object.entries(problems).map(([name, message]) => [
        name,
        { type: 'rule', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });
  const values = useWatch({ control }) as Values;
  const { errors, isDirty, isSubmitted } = formState;
  const getErrorMessage = (name: string): string | undefined =>
    errors[name]?.message as string | undefined;

  function showServerErrors(error: unknown): never {
    const fields = Object.entries((error instanceof Refusal && error.fields) || {});
    const own = fields.filter(([name]) => name in initial);
    for (const [name, message] of own) setError(name as Path<Values>, { message });
    if (own.length === 0) setError('root', { message: messageOf(error) });
    throw error;
  }

  const submit = handleSubmit(
    (result) => task.run(() => send(result).catch(showServerErrors), outcome),
    () => device.haptic('error'),
  );

  return {
    values,
    field: (name) => ({
      value: values[name],
      problem: getErrorMessage(name),
      onChange: (value) => {
        setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
        if (isSubmitted) void trigger();
      },
    }),
    submit: () => void submit(),
    busy: task.busy,
    isDirty,
    failure: getErrorMessage('root') ?? null,
    firstProblem: Object.keys(initial).map(getErrorMessage).find(Boolean),
  };
}
