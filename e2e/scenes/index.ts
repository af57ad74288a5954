import { accountScenes } from "./accounts";
import { companyScenes } from "./company";
import { finderScenes } from "./finder";
import { guideScenes } from "./guide";

export const SCENES = [...finderScenes, ...guideScenes, ...accountScenes, ...companyScenes];
