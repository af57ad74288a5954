import { useLocalSearchParams } from "expo-router";
import { AdviceArticle } from "../../components/guide/AdviceArticle";
import { ADVICE_IDS } from "../../components/guide/AdviceList";
import NotFoundRoute from "../+not-found";

export default function AdviceRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const id = ADVICE_IDS.find((known) => known === params.id);
  return id ? <AdviceArticle id={id} /> : <NotFoundRoute />;
}
