import type { Position } from "@ondeixo/rules";
import { router } from "expo-router";
import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { showFailure } from "./toast";

const OUTSIDE_LINK = /^(https?|tel|mailto):/i;

/** Opens one of the app's own paths, a web page or the dialer. */
export function openLink(href: string): void {
  if (/^\/\w/.test(href)) router.navigate(href);
  else if (OUTSIDE_LINK.test(href)) openOutside(href);
}

export function dial(digits: string): void {
  const hasAreaCode = /^[1-9]\d{9,10}$/.test(digits);
  openOutside(`tel:${hasAreaCode ? "+55" : ""}${digits}`);
}

/** The destination is a position, or an address for the map app to look up. */
export function openDirections(to: Position | string): void {
  const destination = encodeURIComponent(typeof to === "string" ? to : `${to.lat},${to.lon}`);
  openOutside(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      // In a geo: link, brackets would turn the rest of the address into a label.
      android: `geo:0,0?q=${destination.replace(/[()]/g, "")}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}

export async function openAppSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showFailure(t("finder.locationOff"));
  }
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showFailure(t("common.cannotOpen")));
}
