import type { Collector } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/use-account";
import { useGoBack } from "../../hooks/use-go-back";
import { openDirections } from "../../lib/links";
import { Button } from "../Button";
import { CategoryTags } from "../category/CategoryTags";
import { EditAndDelete } from "../EditAndDelete";
import { Fact } from "../Fact";
import { Heading } from "../Text";
import { StatusButtons } from "./StatusButtons";
import { StatusHistory } from "./StatusHistory";

export function CollectorDetails({ collector }: { collector: Collector }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isManager = useUser()?.company_role === "manager";
  const { id, label, address, category_ids } = collector;
  return (
    <>
      <Heading variant="headlineMedium">{label}</Heading>
      <StatusButtons collector={collector} />
      {address && <Fact icon="map-pin" text={address} />}
      <CategoryTags ids={category_ids} />
      <Button
        icon="navigation"
        label={t("point.directions")}
        onPress={() => openDirections(collector)}
      />
      {isManager && (
        <EditAndDelete
          name={label}
          path={`/collectors/${id}`}
          consequence={t("collector.deleteConsequence")}
          done={t("collector.deleted")}
          onEdit={() => router.navigate(`/collectors/${id}/edit`)}
          onRemoved={goBack}
        />
      )}
      <StatusHistory collectorId={id} />
    </>
  );
}
