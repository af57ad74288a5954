import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../hooks/use-online";
import { dotted } from "../../lib/wording";
import { Button, type ButtonProps } from "../Button";

export function AddPointButton({
  categoryId,
  short,
  ...look
}: Partial<ButtonProps> & { categoryId?: string; short?: boolean }) {
  const { t } = useTranslation();
  const online = useOnline();
  const label = dotted(t(short ? "common.add" : "contribute.add"), !online && t("common.offline"));
  return (
    <Button
      icon="plus"
      label={label}
      disabled={!online}
      onPress={() => router.navigate(`/points/new${categoryId ? `?category=${categoryId}` : ""}`)}
      {...look}
    />
  );
}
