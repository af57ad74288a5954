import { placeSchema } from "@ondeixo/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/services-context";

const TYPING_PAUSE_MS = 150;
const placesSchema = placeSchema.array();

export function usePlaceSearch(text: string) {
  const { api } = useServices();
  const [q, setQ] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setQ(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ["places", q],
    queryFn: () => api.get("/geocode", placesSchema, { q }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
