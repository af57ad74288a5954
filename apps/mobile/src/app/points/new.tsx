import { router, useLocalSearchParams } from "expo-router";
import { PointForm } from "../../components/contribute/PointForm";

export default function NewPointRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <PointForm categoryId={category} onSaved={() => router.dismissTo("/my-points")} />;
}
