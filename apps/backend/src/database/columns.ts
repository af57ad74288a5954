import { companySchema, ownPointSchema, pointSchema, userSchema } from "@ondeixo/contract";

// Queries select by the contract, so a private column cannot slip into a reply.
export const PUBLIC_COLUMNS = pointSchema.keyof().options;
export const OWN_COLUMNS = ownPointSchema.keyof().options;
export const USER_COLUMNS = userSchema.keyof().options;
export const COMPANY_COLUMNS = companySchema.keyof().options;
