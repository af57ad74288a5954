import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { CollectorForm } from "../../../components/company/CollectorForm";
import { WithRecord } from "../../../components/form/WithRecord";
import { useCollector } from "../../../hooks/use-company";

export default function EditCollectorRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord title={t("collector.edit")} query={useCollector(id)}>
      {(collector) => <CollectorForm collector={collector} />}
    </WithRecord>
  );
}
