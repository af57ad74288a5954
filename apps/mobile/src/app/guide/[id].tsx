import { useLocalSearchParams } from "expo-router";
import { WithCategory } from "../../components/category/WithCategory";
import { CategoryArticle } from "../../components/guide/CategoryArticle";

export default function ArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithCategory id={id}>{(category) => <CategoryArticle category={category} />}</WithCategory>
  );
}
