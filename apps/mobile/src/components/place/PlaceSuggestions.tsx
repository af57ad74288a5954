import type { Place } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { usePlaceSearch } from "../../hooks/use-place-search";
import { dotted } from "../../lib/wording";
import { RowsCard } from "../Card";
import { Notice } from "../Notice";
import { RetryCard } from "../RetryCard";
import { Row } from "../Row";
import { Skeleton } from "../Skeleton";

export const SHORTEST_PLACE_QUERY = 3;

type PlaceSuggestionsProps = { text: string; whenNone: string; onChoose: (place: Place) => void };

export function PlaceSuggestions({ text, whenNone, onChoose }: PlaceSuggestionsProps) {
  const { data: places, isError, refetch } = usePlaceSearch(text);
  if (!places) return isError ? <RetryCard onRetry={refetch} /> : <Skeleton cards={1} />;
  if (places.length === 0) return <Notice icon="search-x" tone="neutral" text={whenNone} />;
  return (
    <RowsCard testID="places">
      {places.map((place) => (
        <PlaceRow key={place.label} place={place} onPress={() => onChoose(place)} />
      ))}
    </RowsCard>
  );
}

function PlaceRow({
  place: { address, neighbourhood, city, state, precision },
  onPress,
}: {
  place: Place;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const [title, ...rest] = [address, neighbourhood, `${city}, ${state}`].filter(
    (part) => part !== null,
  );
  const isRough = precision === "street" || precision === "postcode";
  return (
    <Row
      icon={address ? "map-pin" : neighbourhood ? "map" : "building-2"}
      title={title ?? city}
      detail={dotted(...rest, isRough && t("origin.rough"))}
      onPress={onPress}
    />
  );
}
