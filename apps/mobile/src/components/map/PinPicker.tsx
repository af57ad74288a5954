import { FORTALEZA_CENTRE, type Position } from "@ondeixo/rules";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../../contexts/platform-context";
import { useLocation } from "../../hooks/use-location";
import { boundsAround } from "../../lib/bounds";
import { useAppTheme } from "../../lib/theme";
import { showFailure } from "../../lib/toast";
import { RowsCard } from "../Card";
import { Row } from "../Row";

type PinPickerProps = {
  pin?: Position;
  /** The map goes here when this changes. */ lookAt?: Position;
  onMove: (position: Position) => void;
};

const viewOf = (position?: Position) =>
  position ? boundsAround([position], 800) : boundsAround([FORTALEZA_CENTRE], 14_000);

export function PinPicker({ pin, lookAt, onMove }: PinPickerProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { locate } = useLocation();
  const color = useAppTheme().map.pins.brand;
  const [view, setView] = useState(() => ({ lookAt, focus: viewOf(pin) }));
  if (lookAt && lookAt !== view.lookAt) setView({ lookAt, focus: viewOf(lookAt) });

  const { lat, lon } = pin ?? {};
  const pins = useMemo(
    () =>
      lat === undefined || lon === undefined
        ? []
        : [{ id: "pin", lat, lon, color, label: t("form.pin") }],
    [lat, lon, color, t],
  );

  async function moveToMe() {
    const position = await locate();
    if (!position) return showFailure(t("form.noLocation"));
    setView({ lookAt, focus: viewOf(position) });
    onMove(position);
  }

  return (
    <RowsCard>
      <View style={styles.map}>
        <MapView focus={view.focus} pins={pins} onPick={onMove} />
      </View>
      <Row
        icon="locate-fixed"
        title={t("origin.useMine")}
        detail={t("form.pinHint")}
        onPress={moveToMe}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({ map: { height: 208 } });
