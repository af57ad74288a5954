import { placeSchema, type Place } from "@ondeixo/contract";
import type { Position } from "@ondeixo/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useField } from "../../contexts/form-context";
import { useServices } from "../../contexts/services-context";
import { isPinInDoubt, siteFromSuggestion, type Site } from "../../lib/site";
import { Button } from "../Button";
import { layout } from "../layout";
import { PinPicker } from "../map/PinPicker";
import { Notice } from "../Notice";
import { PlaceSuggestions, SHORTEST_PLACE_QUERY } from "../place/PlaceSuggestions";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";

const EXACT: Place["precision"][] = ["address", "corner", "interpolated"];

/** An address with suggestions, and its pin. The text stays the person's to edit. */
export function SiteField({ label }: { label: string }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { value: site, error, change } = useField<Site>();
  const [suggesting, setSuggesting] = useState(false);
  const [chosen, setChosen] = useState<Place>();
  const [addressOfPin, setAddressOfPin] = useState("");
  const { lat, lon } = site;

  function type(address: string) {
    change({ ...site, address });
    setSuggesting(address.trim().length >= SHORTEST_PLACE_QUERY);
  }

  function choose(place: Place) {
    Keyboard.dismiss();
    change(siteFromSuggestion(site.address, place));
    setChosen(place);
    setSuggesting(false);
  }

  function confirmPin() {
    change({ ...site, pinnedFor: site.address });
    setSuggesting(false);
  }

  async function movePin(position: Position) {
    change(({ address }) => ({ address, pinnedFor: address, ...position }));
    setChosen(undefined);
    setSuggesting(false);
    // Without a name the pin still stands, and the server checks it on saving.
    const place = await api.get("/geocode/reverse", placeSchema, position).catch(() => undefined);
    if (!place) return;

    setAddressOfPin(place.address ?? "");
    change((current) => {
      if (current.lat !== position.lat || current.lon !== position.lon) return current;
      const isTyped = current.address !== "" && current.address !== addressOfPin;
      return siteFromSuggestion("", isTyped ? { ...place, address: current.address } : place);
    });
  }

  return (
    <View style={layout.stack}>
      <FieldFrame label={label} error={error}>
        <Input
          label={label}
          placeholder={t("form.addressExample")}
          value={site.address}
          invalid={error !== undefined}
          maxLength={200}
          onChangeText={type}
        />
      </FieldFrame>
      {suggesting && (
        <PlaceSuggestions
          text={site.address}
          whenNone={t("form.addressNotFound")}
          onChoose={choose}
        />
      )}
      {chosen && !EXACT.includes(chosen.precision) && (
        <Notice icon="map-pin" text={t("form.pinIsRough")} />
      )}
      {isPinInDoubt(site) && (
        <Notice icon="map-pin" text={t("form.pinInDoubt")}>
          <Button mode="plain" label={t("form.confirmPin")} onPress={confirmPin} />
        </Notice>
      )}
      <PinPicker
        pin={lat === undefined || lon === undefined ? undefined : { lat, lon }}
        lookAt={chosen}
        onMove={movePin}
      />
    </View>
  );
}
