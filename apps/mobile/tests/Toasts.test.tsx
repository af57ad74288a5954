import { act, render, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { PaperProvider } from "react-native-paper";
import { Toasts } from "../src/components/Toasts";
import { lightTheme } from "../src/lib/theme";
import { showFailure, showSuccess } from "../src/lib/toast";

jest.useFakeTimers();
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

test("a failure shows even when it comes just as another toast leaves", () => {
  render(
    <PaperProvider theme={lightTheme}>
      <Toasts />
    </PaperProvider>,
  );
  for (const gap of range(2990, 3500, 10)) {
    act(() => showSuccess("Saved"));
    wait(gap);
    act(() => showFailure("Not saved"));
    wait(1000);
    expect(screen.queryByText("Not saved")).not.toBeNull();
  }
});
