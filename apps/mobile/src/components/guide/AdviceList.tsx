import { ADVICE, type AdviceId } from "@ondeixo/guide";
import { router } from "expo-router";
import { useLanguage } from "../../hooks/use-language";
import { adviceLook } from "../../lib/advice-look";
import { RowsCard } from "../Card";
import { Row } from "../Row";

export const ADVICE_IDS = Object.keys(ADVICE) as AdviceId[];

export function AdviceList() {
  const language = useLanguage();
  return (
    <RowsCard>
      {ADVICE_IDS.map((id) => (
        <Row
          key={id}
          {...adviceLook(id)}
          title={ADVICE[id].title[language]}
          onPress={() => router.navigate(`/advice/${id}`)}
        />
      ))}
    </RowsCard>
  );
}
