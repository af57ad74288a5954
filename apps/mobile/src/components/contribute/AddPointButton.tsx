import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../hooks/use-online";
import { dotted } from "../../lib/wording";
import { Button, IconButton, type ButtonProps } from "../Button";

type AddPointButtonProps = Pick<ButtonProps, "mode"> & { categoryId?: string; round?: boolean };

export function AddPointButton({ categoryId, round, mode }: AddPointButtonProps) {
  const { t } = useTranslation();
  if (!useOnline())
    return <Button disabled icon="plus" label={dotted(t("common.add"), t("common.offline"))} />;

  const label = t("contribute.add");
  const onPress = () =>
    router.navigate(`/points/new${categoryId ? `?category=${categoryId}` : ""}`);
  return round ? (
    <IconButton raised icon="plus" tone="brand" label={label} onPress={onPress} />
  ) : (
    <Button mode={mode} icon="plus" label={label} onPress={onPress} />
  );
}
