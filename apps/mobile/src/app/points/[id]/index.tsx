import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { PointFeedback } from "../../../components/contribute/PointFeedback";
import { Loaded } from "../../../components/Loaded";
import { PointDetails } from "../../../components/point/PointDetails";
import { Screen } from "../../../components/Screen";
import { usePoint } from "../../../hooks/use-catalogue";

export default function PointRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePoint(id);
  return (
    <Screen title={t("point.title")} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(point) => (
          <>
            <PointDetails point={point} />
            <PointFeedback point={point} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
