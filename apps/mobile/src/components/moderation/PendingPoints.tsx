import type { PendingPoint } from "@ondeixo/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePendingPoints } from "../../hooks/use-moderation";
import { wordAddress } from "../../lib/wording";
import { RowsCard } from "../Card";
import { MessageCard } from "../MessageCard";
import { PagedList } from "../PagedList";
import { Row } from "../Row";
import { ReviewSheet } from "./ReviewSheet";

export function PendingPoints() {
  const { t } = useTranslation();
  // The sheet keeps the copy that was opened, so a verdict is always on what the moderator read.
  const [opened, setOpened] = useState<PendingPoint>();
  return (
    <>
      <PagedList
        pages={usePendingPoints()}
        empty={
          <MessageCard
            icon="inbox"
            title={t("moderation.noPoints")}
            hint={t("moderation.emptyHint")}
          />
        }
      >
        {(points) => (
          <RowsCard>
            {points.map((point) => {
              const isSuspect = point.duplicates.length > 0;
              return (
                <Row
                  key={point.id}
                  icon={isSuspect ? "triangle-alert" : "map-pin"}
                  tone={isSuspect ? "warning" : "brand"}
                  title={point.name}
                  tag={isSuspect ? t("moderation.maybeDuplicate") : undefined}
                  detail={wordAddress(point)}
                  onPress={() => setOpened(point)}
                />
              );
            })}
          </RowsCard>
        )}
      </PagedList>
      {opened && <ReviewSheet point={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
