import { useTranslation } from "react-i18next";
import { Markdown } from "../components/guide/Markdown";
import { Screen } from "../components/Screen";

export default function CreditsRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.credits")}>
      <Markdown source={t("credits.body")} />
    </Screen>
  );
}
