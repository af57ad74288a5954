import type { OpenProblem } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { useChange } from "../../hooks/use-change";
import { judgePoint, resolveProblem, useOpenProblems } from "../../hooks/use-moderation";
import { useNow } from "../../hooks/use-now";
import { useOnline } from "../../hooks/use-online";
import { wordAddress, wordAge } from "../../lib/wording";
import { Button } from "../Button";
import { Card } from "../Card";
import { Badge } from "../Chip";
import { PointEditButtons } from "../contribute/PointEditButtons";
import { layout } from "../layout";
import { MessageCard } from "../MessageCard";
import { PagedList } from "../PagedList";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export function OpenProblems() {
  const { t } = useTranslation();
  return (
    <PagedList
      pages={useOpenProblems()}
      empty={
        <MessageCard
          icon="inbox"
          title={t("moderation.noProblems")}
          hint={t("moderation.emptyHint")}
        />
      }
    >
      {(reports) => reports.map((report) => <ProblemCard key={report.id} report={report} />)}
    </PagedList>
  );
}

function ProblemCard({ report: { id, kind, text, created_at, point } }: { report: OpenProblem }) {
  const { t } = useTranslation();
  const now = useNow();
  const offline = !useOnline();
  const done = t("moderation.resolved");
  const dismissal = useChange((api) => resolveProblem(api, id), { done });
  const confirmation = useChange(
    (api) => judgePoint(api, point, "confirm").then(() => resolveProblem(api, id)),
    { done },
  );

  return (
    <Card testID="problem">
      <View style={layout.spread}>
        <Badge tone="warning" label={t(`problem.kinds.${kind}`)} />
        <Text variant="bodySmall" tone="neutral">
          {wordAge(t, created_at, now)}
        </Text>
      </View>
      {text !== "" && <Text variant="bodyLarge">“{text}”</Text>}
      <Divider />
      <Touchable role="link" onPress={() => router.navigate(`/points/${point.id}`)}>
        <Text variant="titleMedium" tone="brand">
          {point.name}
        </Text>
        <Text tone="neutral">{wordAddress(point)}</Text>
      </Touchable>
      <PointEditButtons point={point} reportId={id} />
      <View style={layout.wrap}>
        {point.status === "approved" && (
          <Button
            grow
            mode="plain"
            label={t("moderation.confirm")}
            disabled={offline}
            busy={confirmation.isPending}
            onPress={() => confirmation.mutate()}
          />
        )}
        <Button
          grow
          mode="plain"
          label={t("moderation.dismiss")}
          disabled={offline}
          busy={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
      </View>
    </Card>
  );
}
