/** Every reason for which GateTally says no, with the HTTP status that carries it. */
export const REFUSAL_STATUS = {
  invalid: 400,
  no_price: 400,
  photo_missing: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  wrong_state: 409,
  amount_changed: 409,
  id_taken: 409,
  awaiting_earlier: 409,
  blocked_by_fault: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Why something may not be done. A screen shows it; the API answers with it. */
export interface Objection {
  code: RefusalCode;
  message: string;
  fields?: Record<string, string>;
}

export const ACCESS_DENIED: Objection = { code: 'forbidden', message: 'Access denied' };

export function wrongState(message: string): Objection {
  return { code: 'wrong_state', message };
}

export function notFound(thing: string): Objection {
  return { code: 'not_found', message: `No such ${thing}` };
}

export function idTaken(thing: string): Objection {
  return { code: 'id_taken', message: `A different ${thing} was already sent with this id` };
}

export function invalid(fields: Record<string, string>): Objection {
  return { code: 'invalid', message: Object.values(fields).join('. '), fields };
}

export class Refusal extends Error implements Objection {
  readonly code: RefusalCode;
  readonly fields?: Record<string, string>;

  constructor({ code, message, fields }: Objection) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = fields;
  }
}

export function refuseOn(objection: Objection | null): void {
  if (objection) throw new Refusal(objection);
}
