/** The largest input that the API takes. Each is well above real use. */
export const limits = {
  bodyBytes: 262_144,
  uploadBytes: 10_485_760,
  nameLength: 200,
  addressLength: 500,
  noteLength: 5000,
  extras: 100,
  invoiceLines: 100,
  seasons: 100,
  yachts: 2000,
  berths: 500,
  windowDays: 400,
  pageSize: 200,
  /** How long a repeat of a write is known as one. */
  idempotencyDays: 7,
  codesPerEmailPerHour: 10,
  triesPerCode: 5,
  mailsPerCompanyPerDay: 2000,
  socketMessageBytes: 4096,
  socketsPerUser: 2000,
} as const;
