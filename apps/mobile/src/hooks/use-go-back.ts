import { useNavigation } from "expo-router";
import { goBack } from "../lib/links";

/** Leaves this screen after a slow call, unless the person has left it already. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
