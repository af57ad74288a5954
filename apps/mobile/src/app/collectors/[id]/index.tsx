import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { SignedInOnly } from "../../../components/account/SignedInOnly";
import { CollectorDetails } from "../../../components/company/CollectorDetails";
import { Loaded } from "../../../components/Loaded";
import { Screen } from "../../../components/Screen";
import { useCollector } from "../../../hooks/use-company";
import { useRefreshPrivate } from "../../../hooks/use-private-query";

export default function CollectorRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly>
      <Screen title={t("collector.one")} onRefresh={useRefreshPrivate()}>
        <Loaded query={useCollector(id)}>
          {(collector) => <CollectorDetails collector={collector} />}
        </Loaded>
      </Screen>
    </SignedInOnly>
  );
}
