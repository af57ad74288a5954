import type { Place } from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowsCard } from "../components/Card";
import { PlaceSuggestions, SHORTEST_PLACE_QUERY } from "../components/place/PlaceSuggestions";
import { Row } from "../components/Row";
import { Screen } from "../components/Screen";
import { SearchBox } from "../components/SearchBox";
import { Text } from "../components/Text";
import { useTypedOrigin } from "../contexts/typed-origin-context";
import { useOrigin } from "../hooks/use-origin";
import { goBack } from "../lib/links";
import { showFailure } from "../lib/toast";

export default function OriginRoute() {
  const { t } = useTranslation();
  const { setPlace } = useTypedOrigin();
  const { locate } = useOrigin();
  const [text, setText] = useState("");

  function choose(place: Place) {
    setPlace(place);
    goBack();
  }

  function chooseMyLocation() {
    void locate().then((found) => found ?? showFailure(t("finder.locationOff")));
    goBack();
  }

  return (
    <Screen title={t("origin.title")}>
      <SearchBox autoFocus label={t("origin.search")} value={text} onChangeText={setText} />
      {text.trim().length >= SHORTEST_PLACE_QUERY && (
        <PlaceSuggestions text={text} whenNone={t("origin.notFound")} onChoose={choose} />
      )}
      <RowsCard>
        <Row icon="locate-fixed" title={t("origin.useMine")} onPress={chooseMyLocation} />
      </RowsCard>
      <Text variant="bodySmall" tone="neutral">
        {t("origin.credits")}
      </Text>
    </Screen>
  );
}
