/** What the server refuses to take, each well above real use. docs/api.md states them. */
export const SERVER_LIMITS = {
  jsonBytes: 64 * 1024,
  jsonDepth: 8,
  pageSize: 100,
  searchLength: 200,
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 52_000_000,
  photoEdge: 20_000,
  /** For all but baseline JPEG, the one kind that can be shrunk as it is decoded. */
  unstreamablePhotoPixels: 13_000_000,
  socketMessageBytes: 4096,
  socketsPerAccount: 50,
  socketSignInMillis: 5_000,
} as const;
