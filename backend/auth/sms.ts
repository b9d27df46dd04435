/** A company that wants phone sign-in implements this and hands it to `startServer`. */
export interface SmsSender {
  /** `to` is in E.164. Reject if the message was not taken for delivery. */
  send: (message: { to: string; text: string }) => Promise<void>;
}
