export * from "./pick-file";
export * from "./share-file";
