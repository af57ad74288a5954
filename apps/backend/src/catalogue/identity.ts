/** The `source_id` under which a point that was never imported is exported. */
export const ownIdentity = (pointId: string) => `ondeixo:${pointId}`;
