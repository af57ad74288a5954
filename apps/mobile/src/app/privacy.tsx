import { useTranslation } from "react-i18next";
import { Markdown } from "../components/guide/Markdown";
import { Screen } from "../components/Screen";

export default function PrivacyRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.privacy")}>
      <Markdown source={t("privacy.body")} />
    </Screen>
  );
}
