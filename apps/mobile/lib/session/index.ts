export { refreshMe } from "../api/client";
export * from "./actions";
export * from "./followed-link";
export * from "./hooks";
