export * from "./article";
export * from "./categories";
