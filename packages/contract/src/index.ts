export * from "./category";
export * from "./error";
export * from "./fields";
export * from "./geo";
export * from "./health";
export * from "./hours";
export * from "./point";
