import type { Point } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EditAndDelete } from "../EditAndDelete";

type PointEditButtonsProps = {
  point: Point;
  /** A report that saving the edit resolves. */
  reportId?: string;
  onRemoved?: () => void;
};

export function PointEditButtons({
  point: { id, name },
  reportId,
  onRemoved,
}: PointEditButtonsProps) {
  const { t } = useTranslation();
  return (
    <EditAndDelete
      name={name}
      path={`/points/${id}`}
      consequence={t("contribute.deleteConsequence")}
      done={t("contribute.deleted")}
      onEdit={() => router.navigate(`/points/${id}/edit${reportId ? `?report=${reportId}` : ""}`)}
      onRemoved={onRemoved}
    />
  );
}
