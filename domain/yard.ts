/** The company that a server runs for. */
export interface Yard {
  companyName: string;
  currency: string;
  timeZone: string;
}
