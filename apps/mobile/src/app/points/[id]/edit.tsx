import type { OwnPoint } from "@ondeixo/contract";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PointForm } from "../../../components/contribute/PointForm";
import { WithRecord } from "../../../components/form/WithRecord";
import { useUser } from "../../../hooks/use-account";
import { useChange } from "../../../hooks/use-change";
import { useEditablePoint } from "../../../hooks/use-contributions";
import { resolveProblem } from "../../../hooks/use-moderation";
import { goBack } from "../../../lib/links";

export default function EditPointRoute() {
  const { t } = useTranslation();
  const { id, report } = useLocalSearchParams<{ id: string; report?: string }>();
  const user = useUser();
  const resolution = useChange(resolveProblem);

  function leave(point: OwnPoint) {
    if (report) resolution.mutate(report);
    if (report || point.owner_uid !== user?.uid) goBack();
    else router.dismissTo("/my-points");
  }

  return (
    <WithRecord title={t("contribute.edit")} query={useEditablePoint(id)}>
      {(point) => <PointForm point={point} onSaved={() => leave(point)} />}
    </WithRecord>
  );
}
