import { useTranslation } from "react-i18next";
import { useOnline } from "../hooks/use-online";
import { Notice } from "./Notice";

/** Says so when what is on screen could not be refreshed. */
export function SavedDataNotice({ query }: { query: { data: unknown; isError: boolean } }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data === undefined || (online && !query.isError)) return null;
  return <Notice icon="cloud-off" text={t("common.savedData")} />;
}

export function OfflineNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice icon="cloud-off" text={t("common.offline")} />;
}
