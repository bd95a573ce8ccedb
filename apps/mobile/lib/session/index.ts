export { refreshMe } from "../api/client";
export * from "./actions";
export * from "./hooks";
