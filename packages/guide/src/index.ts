export * from "./advice";
export * from "./answers";
export * from "./article";
export * from "./categories";
export * from "./emergencies";
export * from "./general-article";
export * from "./hazards";
export * from "./other-options";
