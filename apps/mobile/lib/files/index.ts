export { removeCachedFiles } from "./cached-files";
export * from "./pick-file";
export * from "./share-file";
