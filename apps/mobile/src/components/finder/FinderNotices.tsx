import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Finder } from "../../hooks/use-finder";
import { openAppSettings } from "../../lib/links";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { SavedDataNotice } from "../OfflineNotice";

export function FinderNotices({ finder }: { finder: Finder }) {
  const { t } = useTranslation();
  const { query, outsideArea, locationOff, withoutHours, locate } = finder;

  async function enableLocation() {
    if (!(await locate())) await openAppSettings();
  }

  return (
    <>
      <SavedDataNotice query={query} />
      {outsideArea && <Notice icon="map-pin-off" text={t("finder.onlyFortaleza")} />}
      {locationOff && (
        <Notice icon="locate-off" tone="neutral" text={t("finder.locationOff")}>
          <Button
            mode="plain"
            label={t("origin.type")}
            onPress={() => router.navigate("/origin")}
          />
          <Button mode="plain" label={t("finder.enableLocation")} onPress={enableLocation} />
        </Notice>
      )}
      {withoutHours > 0 && (
        <Notice icon="clock" text={t("finder.withoutHours", { count: withoutHours })} />
      )}
    </>
  );
}
