/** The limits that people meet in forms. Text is counted in Unicode code points. */
export const LIMITS = {
  textLength: 500,
  placeLength: 120,
  nameLength: 80,
  pushTokenLength: 1024,
  tagLength: 24,
  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 200,
  storageDays: 365,
  photosPerRecord: 9,
  photoLongEdge: 1600,
  ordersPerPage: 50,
  ordersPerBatch: 100,
} as const;
