import { DeadEndCard } from "../components/RetryCard";
import { Screen } from "../components/Screen";

export default function NotFoundRoute() {
  return (
    <Screen title="Ondeixo">
      <DeadEndCard />
    </Screen>
  );
}
