import type { EmergencyId } from "@ondeixo/guide";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Chip } from "../Chip";

export function EmergencyButton({ id = "other" }: { id?: EmergencyId }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon="siren"
      tone="danger"
      label={t("guide.emergency")}
      onPress={() => router.navigate(`/emergency?id=${id}`)}
    />
  );
}
