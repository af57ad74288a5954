import { CATEGORIES } from "@ondeixo/guide";
import { renderRouter, screen } from "expo-router/testing-library";
import { PlatformContext } from "../src/contexts/platform-context";
import { GoogleMap } from "../src/native/GoogleMap";

const at = "2027-01-11T12:00:00.000Z";
const place = { address: "Rua A, 1", lat: -3.73, lon: -38.52, category_ids: ["batteries"] };
const unset = {
  neighbourhood: null,
  phone: null,
  note: null,
  source_name: null,
  source_url: null,
  source_date: null,
  coord_precision: null,
  reject_reason: null,
};
const point = {
  ...place,
  ...unset,
  id: "p",
  name: "Loja",
  city: "Fortaleza",
  state: "CE",
  hours: [{ weekday: 1, opens: "08:00", closes: "17:00" }],
  status: "approved",
  owner_uid: "u",
  version: 1,
  created_at: at,
  updated_at: at,
};
const collector = {
  ...place,
  id: "c",
  company_id: "k",
  label: "Doca",
  status: "full",
  status_updated_at: at,
};
const user = {
  uid: "u",
  email: "a@example.org",
  display_name: "Ana",
  is_moderator: true,
  company_id: "k",
  company_role: "manager",
};

const mockReplies = {
  "/categories": CATEGORIES.map((category) => ({ ...category, point_count: 1 })),
  "/points": [point],
  "/points/p": point,
  "/me": user,
  "/me/points": [point],
  "/me/points/p": point,
  "/moderation/points": [{ ...point, owner_name: null, duplicates: [], cursor: 1 }],
  "/company/collectors": [collector],
  "/collectors/c": collector,
};
jest.mock("axios", () => ({
  isAxiosError: () => false,
  create: () => ({ request: async ({ url }) => ({ data: mockReplies[url] }) }),
}));

const tokens = {
  read: async () => JSON.stringify({ access_token: "a", refresh_token: "r", user }),
};
const platform = { apiUrl: "https://api.example.org", MapView: GoogleMap, tokens };

// The browser tests cover behaviour. This catches what only React Native's own components refuse.
test.each([
  ["/", "Hazardous"],
  ["/categories/batteries", "Loja"],
  ["/points/p", "What it takes"],
  ["/points/p/edit", "Lunch break"],
  ["/guide/lamps", "Your right"],
  ["/emergency", "What happened?"],
  ["/sign-in", "I forgot my password"],
  ["/my-points", "Approved"],
  ["/moderation", "Loja"],
  ["/company", "Doca"],
  ["/collectors/c", "Partially full"],
  ["/more", "Sign out"],
])("%s renders with the phone's parts", async (initialUrl, text) => {
  renderRouter("./src/app", {
    initialUrl,
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  expect(await screen.findByText(text, {}, { timeout: 30_000 })).toBeOnTheScreen();
});
