import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { TypedOriginProvider } from "../contexts/typed-origin-context";
import { usePlatform } from "../contexts/platform-context";
import { ServicesContext } from "../contexts/services-context";
import { startUp, type Services } from "../lib/start-up";
import { darkTheme, lightTheme } from "../lib/theme";
import { Toasts } from "./Toasts";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the device has been read, then provides what screens need. */
export function AppShell({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const dark = useColorScheme() === "dark";
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    void startUp(platform).then(setServices).finally(SplashScreen.hideAsync);
  }, [platform]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <PaperProvider theme={dark ? darkTheme : lightTheme}>
          <StatusBar style="auto" />
          <ThemeProvider value={dark ? DarkTheme : DefaultTheme}>
            <TypedOriginProvider>{children}</TypedOriginProvider>
          </ThemeProvider>
          <Toasts />
        </PaperProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
