import { limits } from "@yacht-charter/protocol";
import { MAX_AMOUNT } from "@yacht-charter/rules";
import fc from "fast-check";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const cursor = (text: string) => Buffer.from(text).toString("base64url");

/** Values that are wrong, and values that are right but at the very edge, by the kind that they replace. */
const EXTREMES = {
  number: [
    0,
    -0.01,
    0.01,
    0.001,
    1,
    100,
    -1,
    2 ** 31,
    2 ** 53,
    MAX_AMOUNT,
    -MAX_AMOUNT,
    1e308,
    5e-324,
  ],
  date: [
    "2027-02-30",
    "0000-01-01",
    "1970-01-01",
    "2199-12-31",
    "9999-12-31",
    "2028-02-29",
    "2027-13-01",
  ],
  instant: [
    "1970-01-01T00:00:00+23:59",
    "2199-12-31T23:59:59.999999-23:59",
    "2027-02-30T00:00:00Z",
    "2027-06-01T24:00:00Z",
  ],
  id: [UNKNOWN_ID, "1", `${UNKNOWN_ID}0`, "' OR 1=1 --"],
  text: [
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "_\\",
    "%ff",
    "\u0301",
    "\r\nBcc: x@example.com",
    "=1+1",
    "<b>",
    "../..",
    "__proto__",
    "constructor",
    "⛵🧭",
    "ﷺ".repeat(limits.nameLength),
    "W".repeat(limits.nameLength),
    "x".repeat(6000),
    cursor("\0|\0"),
    cursor(`2027-02-30|${UNKNOWN_ID}`),
    cursor(`0000-01-01|${UNKNOWN_ID}`),
    cursor(`\0|${UNKNOWN_ID}`),
    cursor(`0000-01-01T00:00:00.000Z|${UNKNOWN_ID}`),
    cursor(`1e308|${UNKNOWN_ID}`),
    cursor(UNKNOWN_ID),
  ],
};
const WRONG_KINDS = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  [[]],
  [null],
  { toString: 1 },
  ["a", "b"],
  "1",
  1,
];

function extremesFor(value: unknown): unknown[] {
  if (typeof value === "number") return EXTREMES.number;
  if (Array.isArray(value))
    return [2, limits.extras, 1000].map((length) =>
      Array(length).fill(value[0]),
    );
  if (/^\d{4}-\d\d-\d\d$/.test(String(value))) return EXTREMES.date;
  if (/^\d{4}-\d\d-\d\dT/.test(String(value))) return EXTREMES.instant;
  return /^[\da-f-]{36}$/.test(String(value)) ? EXTREMES.id : EXTREMES.text;
}

/** The path to every value inside `value`, and the value there. */
export function placesIn(
  value: unknown,
  path: string[] = [],
): [string[], unknown][] {
  const inner = value && typeof value === "object" ? Object.entries(value) : [];
  return inner.flatMap(([key, each]) => [
    [[...path, key], each],
    ...placesIn(each, [...path, key]),
  ]);
}

/** One or two changes to a well-formed request, so that most of it gets past validation. */
export function damageTo(request: object) {
  const change = fc
    .constantFrom(...placesIn(request).filter(([path]) => path.length > 1))
    .chain(([path, value]) =>
      fc.tuple(
        fc.constant(path),
        fc.oneof(
          { weight: 5, arbitrary: fc.constantFrom(...extremesFor(value)) },
          fc.constantFrom(...WRONG_KINDS),
          fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
        ),
      ),
    );
  return fc.array(change, { minLength: 1, maxLength: 2 });
}

export function damaged(request: object, changes: [string[], unknown][]) {
  const copy = structuredClone(request);
  for (const [path, value] of changes) {
    const parent = path.slice(0, -1).reduce((inner, key) => inner?.[key], copy);
    if (parent && typeof parent === "object")
      parent[path.at(-1)] = structuredClone(value);
  }
  return copy;
}

/** Bodies that are no request at all, each with its headers. */
export const UNREADABLE_BODIES: [BodyInit, Record<string, string>?][] = [
  ["{"],
  ["null"],
  ['{"__proto__":{"a":1},"amount":1e999}'],
  ["[".repeat(50_000) + "]".repeat(50_000)],
  [`{"extras":${"[".repeat(50_000)}${"]".repeat(50_000)}}`],
  [new Uint8Array([0x50, 0x4b, 3, 4, 0, 0xff, 0xfe, 0])],
  ['name,type\n"\0,'],
  ["{}", { "Content-Encoding": "gzip" }],
  ["{}", { "Content-Type": "application/json; charset=nonsense" }],
];
