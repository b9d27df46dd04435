/** The three short facts that a gate-in may carry. */
export const TAGS = [
  { fact: 'sealNo', icon: 'lock-outline' },
  { fact: 'truckPlate', icon: 'local-shipping' },
  { fact: 'yardSlot', icon: 'grid-view' },
] as const;

export type Tag = (typeof TAGS)[number]['fact'];
