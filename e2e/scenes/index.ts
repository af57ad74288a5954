import { finderScenes } from "./finder";

export const SCENES = [...finderScenes];
