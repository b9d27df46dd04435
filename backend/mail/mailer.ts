/** Mail is plain text only, so nothing that a user typed can become markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send: (mail: Letter & { to: string }) => Promise<void>;
}
