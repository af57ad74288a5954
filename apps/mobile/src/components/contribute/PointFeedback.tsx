import type { Point } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/use-account";
import { useOwnPoints } from "../../hooks/use-contributions";
import { useGoBack } from "../../hooks/use-go-back";
import { Button } from "../Button";
import { PointEditButtons } from "./PointEditButtons";

/** Anyone can report a problem. The owner and moderators can also edit and delete. */
export function PointFeedback({ point }: { point: Point }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isModerator = useUser()?.is_moderator;
  const isOwner = useOwnPoints().data?.some(({ id }) => id === point.id);
  return (
    <>
      <Button
        mode="tinted"
        icon="message-square-warning"
        label={t("problem.title")}
        onPress={() => router.navigate(`/points/${point.id}/report`)}
      />
      {(isOwner || isModerator) && <PointEditButtons point={point} onRemoved={goBack} />}
    </>
  );
}
