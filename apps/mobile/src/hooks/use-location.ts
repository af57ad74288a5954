import { MINUTE_MS, type Position } from "@ondeixo/rules";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import * as Location from "expo-location";
import { useCallback } from "react";

const permissionQuery = queryOptions({
  queryKey: ["location", "permission"],
  queryFn: Location.getForegroundPermissionsAsync,
  staleTime: Infinity,
  // The person may have just come back from the system's settings.
  refetchOnWindowFocus: "always",
});

/** Only a reading that the person asked for may prompt them to switch location on. */
async function readPosition(mayShowUserSettingsDialog: boolean): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS })) ??
    (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog }));
  return { lat: coords.latitude, lon: coords.longitude };
}

const positionQuery = queryOptions({
  queryKey: ["location", "position"],
  queryFn: () => readPosition(false),
  staleTime: MINUTE_MS,
});

export function useLocation() {
  const client = useQueryClient();
  const { data: permission } = useQuery(permissionQuery);
  const granted = permission?.granted ?? false;
  const { data: position, isError } = useQuery({ ...positionQuery, enabled: granted });

  /** Asks for permission if need be, and takes a new reading. */
  const locate = useCallback(async () => {
    const answer = await Location.requestForegroundPermissionsAsync();
    client.setQueryData(permissionQuery.queryKey, answer);
    if (!answer.granted) return undefined;
    return client.setQueryData(
      positionQuery.queryKey,
      await readPosition(true).catch(() => undefined),
    );
  }, [client]);

  return {
    position: granted ? position : undefined,
    neverAsked: permission?.status === "undetermined",
    /** Refused, or switched off on the device. */
    unavailable: permission?.status === "denied" || (isError && !position),
    locate,
  };
}
