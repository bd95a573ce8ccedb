export { screen, waitFor } from "@testing-library/react-native";
export { StandIn } from "@yacht-charter/stand-in";
export * from "./app";
export { complaints } from "./complaints";
export { device } from "./device";
export * from "./fleet";
