import { useLocalSearchParams } from "expo-router";
import { ProblemForm } from "../../../components/contribute/ProblemForm";

export default function ReportRoute() {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  return <ProblemForm pointId={id} kind={kind} />;
}
