import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from "@nestjs/common";
import { errorReply, statusOf } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import type { Response } from "express";
import { EXCLUSION_VIOLATION, sqlStateOf } from "../database/sql.ts";

const FOREIGN_KEY_VIOLATION = "23503";

/** Gives every failure the API's one error shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = asRefusal(error);
    // The request log prints it, with the request's id and without row data.
    if (statusOf(refusal.code) >= 500) response.locals.failure = error;
    if (response.headersSent) response.destroy();
    else
      response
        .status(statusOf(refusal.code))
        .type("json")
        .json(errorReply(refusal));
  }
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const state = sqlStateOf(error);
  if (state === EXCLUSION_VIOLATION)
    return new Refusal("booking_clash", "The yacht is taken on these dates.");
  if (state === FOREIGN_KEY_VIOLATION)
    return new Refusal("not_found", "This no longer exists.");

  // Express and its body parsers put a status on their errors.
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (error as { status?: number } | null)?.status;
  if (status === 404)
    return new Refusal("not_found", "There is nothing at this address.");
  if (status === 413)
    return new Refusal("too_large", "This request is too large.");
  if (status === 429)
    return new Refusal("too_many", "Too many requests. Try again in a minute.");
  if (status && status < 500)
    return new Refusal(
      "malformed",
      "This request could not be read. Send well-formed JSON.",
    );
  return new Refusal(
    "internal",
    "Something went wrong on the server. Try again.",
  );
}
