import { invalid, Refusal } from './refusal';

/** What one input means, or what is wrong with it. Forms and the server use the same readers. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

/** The same for a whole form, with each problem under its field's name. */
export type FormReading<T> =
  { value: T; problems?: undefined } | { value?: undefined; problems: Record<string, string> };

export function readForm<T extends object>(fields: {
  [Name in keyof T]: Reading<T[Name]>;
}): FormReading<T> {
  const value: Record<string, unknown> = {};
  const problems: Record<string, string> = {};
  for (const [name, reading] of Object.entries<Reading<unknown>>(fields)) {
    if (reading.problem === undefined) value[name] = reading.value;
    else problems[name] = reading.problem;
  }
  return Object.keys(problems).length > 0 ? { problems } : { value: value as T };
}

export function readChoice<T>(choice: T | null | undefined, whenMissing: string): Reading<T> {
  return choice === null || choice === undefined ? { problem: whenMissing } : { value: choice };
}

export function formValue<T>(form: FormReading<T>): T {
  if (form.problems) throw new Refusal(invalid(form.problems));
  return form.value;
}

export function fieldValue<T>(name: string, field: Reading<T>): T {
  if (field.problem !== undefined) throw new Refusal(invalid({ [name]: field.problem }));
  return field.value;
}
