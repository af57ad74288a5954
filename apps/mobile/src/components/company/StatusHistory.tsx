import { useTranslation } from "react-i18next";
import { useHistory } from "../../hooks/use-company";
import { STATUS_TONES } from "../../lib/status-look";
import { useAppTheme } from "../../lib/theme";
import { dotted, wordMoment } from "../../lib/wording";
import { RowsCard } from "../Card";
import { Notice } from "../Notice";
import { PagedList } from "../PagedList";
import { Row } from "../Row";
import { Section } from "../Section";
import { FillGauge } from "./FillGauge";

export function StatusHistory({ collectorId }: { collectorId: string }) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  return (
    <Section title={t("collector.history")}>
      <PagedList
        pages={useHistory(collectorId)}
        empty={<Notice icon="clock" tone="neutral" text={t("collector.noHistory")} />}
      >
        {(events) => (
          <RowsCard testID="history">
            {events.map(({ id, from_status, to_status, by_name, at }) => (
              <Row
                key={id}
                title={`${t(`collector.status.${from_status}`)} → ${t(`collector.status.${to_status}`)}`}
                detail={dotted(by_name ?? t("account.deletedUser"), wordMoment(t, at))}
                trailing={
                  <FillGauge status={to_status} color={tones[STATUS_TONES[to_status]].ink} />
                }
              />
            ))}
          </RowsCard>
        )}
      </PagedList>
    </Section>
  );
}
