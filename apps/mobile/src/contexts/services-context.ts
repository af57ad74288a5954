import type { Services } from "../lib/start-up";
import { createRequiredContext } from "./required-context";

export const [ServicesContext, useServices] = createRequiredContext<Services>("Services");
