import {
  bookingDetailSchema,
  bookingSummarySchema,
  errorReplySchema,
  invoiceViewSchema,
  limits,
  LIVE_PATH,
  liveEventSchema,
  liveHelloSchema,
  routes,
  successStatus,
  type RouteSpec,
} from "@yacht-charter/protocol";
import * as z from "zod";
import {
  createDocument,
  createSchema,
  type ZodOpenApiOperationObject,
  type ZodOpenApiOverride,
  type ZodOpenApiPathsObject,
} from "zod-openapi";
import { VERSION } from "../../version.ts";

const PATH_PARAMETER = /:(\w+)/g;
const FILE = { schema: { type: "string", format: "binary" } } as const;

const inCompany = (route: RouteSpec): boolean => Array.isArray(route.access);
const hasBody = (route: RouteSpec): boolean => !!(route.body ?? route.upload);
const writes = (route: RouteSpec): boolean =>
  inCompany(route) && route.method !== "GET";

const REFUSALS: [number, string, (route: RouteSpec) => boolean][] = [
  [400, "The body is not JSON: `malformed`", (route) => !!route.body],
  [401, "No token, or a bad or expired one", ({ access }) => access !== "open"],
  [403, "The role may not, or has no access to this company", inCompany],
  [
    404,
    "Absent, or another company's or agent's",
    (route) => route.path.includes(":") || writes(route),
  ],
  [
    409,
    "`booking_clash`, `stale_version`, `already_saved` or `yacht_has_bookings`",
    writes,
  ],
  [413, "The body is too large", hasBody],
  [
    422,
    "`invalid_input`, with `details.fields`, or a business rule such as `invoice_cap` or `overpayment`",
    (route) => hasBody(route) || !!route.query || writes(route),
  ],
  [429, "Too many requests", () => true],
  [502, "`email_not_sent`", ({ path }) => /\/(email|invite)$/.test(path)],
  [503, "The database is away. Try again", () => true],
];

const companyHeader = z.uuid().optional().meta({
  description: "The company to act in. Someone with only one may leave it out.",
});
const idempotencyHeader = z.string().optional().meta({
  description:
    "A repeat with the same key returns the first reply and saves nothing.",
});

function headersOf(route: RouteSpec): z.ZodObject {
  return z.object({
    ...(inCompany(route) && { "X-Company-Id": companyHeader }),
    ...(inCompany(route) &&
      route.method === "POST" && { "Idempotency-Key": idempotencyHeader }),
  });
}

function pathParametersOf({ path }: RouteSpec): z.ZodObject {
  const names = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  return z.object(
    Object.fromEntries(
      names.map((name) => [name, name === "id" ? z.uuid() : z.string()]),
    ),
  );
}

function whoMayCall({ access }: RouteSpec): string {
  if (access === "open") return "Needs no token.";
  return access === "user"
    ? "Any signed-in user."
    : `Roles: ${access.join(", ")}.`;
}

function json(schema: z.ZodType): {
  "application/json": { schema: z.ZodType };
} {
  return { "application/json": { schema } };
}

function describe(name: string, route: RouteSpec): ZodOpenApiOperationObject {
  const { body, upload, reply, download } = route;
  const refusals = REFUSALS.filter(([, , applies]) => applies(route));
  return {
    operationId: name,
    tags: [route.path.split(/[/.]/)[1]!],
    summary: route.summary,
    description: whoMayCall(route),
    security: route.access === "open" ? [] : [{ accessToken: [] }],
    requestParams: {
      path: pathParametersOf(route),
      query: route.query ?? z.object({}),
      header: headersOf(route),
    },
    requestBody: body
      ? { required: true, content: json(body) }
      : upload && {
          required: true,
          content: Object.fromEntries(upload.map((type) => [type, FILE])),
        },
    responses: {
      [successStatus(route)]: {
        description: route.creates ? "Created" : "Done",
        content: download ? { [download]: FILE } : reply && json(reply),
      },
      ...Object.fromEntries(
        refusals.map(([status, description]) => [
          status,
          { description, content: json(errorReplySchema) },
        ]),
      ),
    },
  };
}

const clarify: ZodOpenApiOverride = ({ zodSchema, jsonSchema, io }) => {
  // "date" says more than a page of regular expression.
  if (jsonSchema.format && jsonSchema.format !== "time")
    delete jsonSchema.pattern;
  // Lists and query numbers pass a loose check before their real one. Callers need the real one.
  if (io !== "input" || !(zodSchema instanceof z.ZodPipe)) return;
  if (zodSchema.out instanceof z.ZodTransform) return;
  const opts = { override: clarify };
  Object.assign(
    jsonSchema,
    createSchema(zodSchema.out as z.ZodType, { io, opts }).schema,
  );
};

/** The whole API as OpenAPI 3.1, made from the same table that the server and the app run on. */
export function openApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<RouteSpec>(routes)) {
    const path = route.path.replace(PATH_PARAMETER, "{$1}");
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describe(name, route),
    };
  }
  return createDocument(
    {
      openapi: "3.1.0",
      info: {
        title: "Yacht Charter API",
        version: VERSION,
        description: [
          "Money is a number in major units, dates are YYYY-MM-DD, and instants are ISO 8601.",
          `A JSON body may have ${limits.bodyBytes} bytes, and a file ${limits.uploadBytes}.`,
          `The WebSocket at ${LIVE_PATH} takes one LiveHello message, then sends a LiveEvent for each change.`,
        ].join(" "),
      },
      paths,
      components: {
        schemas: {
          BookingDetail: bookingDetailSchema,
          BookingSummary: bookingSummarySchema,
          Invoice: invoiceViewSchema,
          Error: errorReplySchema,
          LiveHello: liveHelloSchema,
          LiveEvent: liveEventSchema,
        },
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" },
        },
      },
    },
    { override: clarify },
  );
}
