import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

export const showSuccess = (message: string) => show(message, "success", 3000);
export const showFailure = (message: string) => show(message, "danger", 6000);

function show(message: string, type: "success" | "danger", duration: number): void {
  showMessage({ message, type, duration });
  AccessibilityInfo.announceForAccessibility(message);
}
