import { companySchema, type Company } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/use-change";
import { dotted, wordMoment } from "../../lib/wording";
import { Button } from "../Button";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { SaveButton } from "../SaveButton";
import { Section } from "../Section";

export function ReportCard({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { report_email, report_frequency, last_report_at, next_report_at } = company;
  const sending = useChange((api) => api.post("/company/report/send", companySchema), {
    done: t("company.reportSent"),
    quiet: true,
  });
  const next = next_report_at && t("company.nextReport", { when: wordMoment(t, next_report_at) });

  return (
    <Section title={t("company.report")}>
      <Card>
        <Fact icon="mail" text={report_email} />
        <Fact
          icon="calendar-days"
          text={dotted(t(`company.frequencies.${report_frequency}`), next)}
        />
        <Fact
          icon="clock"
          text={
            last_report_at
              ? t("company.lastReport", { when: wordMoment(t, last_report_at) })
              : t("company.neverSent")
          }
        />
        <SaveButton
          icon="send"
          label={t("company.sendNow")}
          busy={sending.isPending}
          error={sending.error}
          onPress={() => sending.mutate()}
        />
        <Button
          mode="tinted"
          icon="pencil"
          label={t("company.edit")}
          onPress={() => router.navigate("/company/edit")}
        />
      </Card>
    </Section>
  );
}
