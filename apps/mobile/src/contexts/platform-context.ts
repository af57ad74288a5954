import type { Platform } from "../lib/platform";
import { createRequiredContext } from "./required-context";

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>("Platform");
