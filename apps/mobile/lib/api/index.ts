export { callApi } from "./client";
export { useOnline } from "./connection";
export { messageOf } from "./error-message";
export * from "./mutations";
export * from "./queries";
export { queryClient } from "./query-client";
export * from "./shared-queries";
