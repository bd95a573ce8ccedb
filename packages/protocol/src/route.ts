import type { Role } from "@yacht-charter/rules";
import type * as z from "zod";

/** `open` needs no token, `user` needs no company, and a list names the roles within one. */
export type Access = "open" | "user" | readonly Role[];

export const OWNERS = ["owner"] as const;
export const OPERATORS = ["owner", "staff"] as const;
export const EVERY_ROLE = ["owner", "staff", "agent"] as const;

/** One route of the API. The server, the client, the stand-in and OpenAPI all read this. */
export interface RouteSpec {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The media types of a body that is a file's bytes, not JSON. */
  upload?: readonly string[];
  /** Without `reply` or `download`, the answer is 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is a file, not JSON. */
  download?: string;
  /** Answers 201. */
  creates?: true;
}

export function successStatus(route: RouteSpec): number {
  if (route.creates) return 201;
  return route.reply || route.download ? 200 : 204;
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest extends `${infer Name}.${string}`
      ? Name
      : Rest
  : never;

export type ParamsOf<R extends RouteSpec> = Record<
  ParamNames<R["path"]>,
  string
>;
export type ReplyOf<R extends RouteSpec> = R extends { reply: z.ZodType }
  ? z.output<R["reply"]>
  : void;

/** A request as a handler gets it, checked and with defaults filled in. */
export interface InputOf<R extends RouteSpec> {
  params: ParamsOf<R>;
  query: R extends { query: z.ZodType } ? z.output<R["query"]> : undefined;
  body: R extends { body: z.ZodType }
    ? z.output<R["body"]>
    : R extends { upload: unknown }
      ? Uint8Array
      : undefined;
}

/** A request as a caller writes it. */
export type RequestOf<R extends RouteSpec> = ([ParamNames<R["path"]>] extends [
  never,
]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R extends { query: z.ZodType }
    ? { query?: Partial<z.output<R["query"]>> }
    : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R["body"]> } : unknown) &
  (R extends { upload: unknown }
    ? { file: { bytes: Uint8Array<ArrayBuffer>; mediaType: string } }
    : unknown);
