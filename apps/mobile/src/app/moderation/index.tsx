import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SignedInOnly } from "../../components/account/SignedInOnly";
import { CategoryManager } from "../../components/moderation/CategoryManager";
import { OpenProblems } from "../../components/moderation/OpenProblems";
import { PendingPoints } from "../../components/moderation/PendingPoints";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { useQueueCounts } from "../../hooks/use-moderation";
import { useRefreshPrivate } from "../../hooks/use-private-query";

const TABS = { points: PendingPoints, reports: OpenProblems, categories: CategoryManager };
type Tab = keyof typeof TABS;

export default function ModerationRoute() {
  const { t } = useTranslation();
  const counts: Partial<Record<Tab, number>> = useQueueCounts() ?? {};
  const [tab, setTab] = useState<Tab>("points");
  const options = (Object.keys(TABS) as Tab[]).map((value) => ({
    value,
    label: `${t(`moderation.tabs.${value}`)} ${counts[value] || ""}`.trim(),
  }));
  const Content = TABS[tab];

  return (
    <SignedInOnly>
      <Screen title={t("moderation.title")} onRefresh={useRefreshPrivate()}>
        <Segments label={t("moderation.title")} options={options} value={tab} onChange={setTab} />
        <Content />
      </Screen>
    </SignedInOnly>
  );
}
