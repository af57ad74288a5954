import { useLocalSearchParams } from "expo-router";
import { WithCategory } from "../../components/category/WithCategory";
import { FinderScreen } from "../../components/finder/FinderScreen";

export default function FinderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithCategory id={id}>{(category) => <FinderScreen category={category} />}</WithCategory>;
}
