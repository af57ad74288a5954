import { accountScenes } from "./accounts";
import { finderScenes } from "./finder";
import { guideScenes } from "./guide";

export const SCENES = [...finderScenes, ...guideScenes, ...accountScenes];
