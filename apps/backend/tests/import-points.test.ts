import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { exportPoints } from "../src/catalogue/export-points";
import { importPoints } from "../src/catalogue/import/import-points";
import { formatReport } from "../src/catalogue/import/report";
import { CATALOGUE_FILE } from "../src/paths";
import { createTestBackend } from "./support/backend";
import { createScratchFolder } from "./support/files";

const { db, services, addPerson, addPoint, stop } = await createTestBackend();
const folder = createScratchFolder();
afterAll(() => stop().then(folder.remove));

async function empty() {
  await db.deleteFrom("imported_rows").execute();
  await db.deleteFrom("points").execute();
}
beforeEach(empty);

const HEADER = "source_id,name,address,lat,lon,category_ids,hours,phone";
const ALFA = "a,Loja Alfa,Rua A 1,-3.73,-38.52,batteries,Mo-Fr 08:00-17:00,";
const BETA = "b,Mercado Beta,Rua B 2,-3.75,-38.54,lamps,,";
const load = (rows, options, header = HEADER) =>
  importPoints(services, folder.write("points.csv", [header, ...rows].join("\n")), options);
const stored = () => db.selectFrom("points").selectAll().orderBy("name").execute();

test("our catalogue loads whole, and a second time changes nothing", async () => {
  expect(formatReport(await importPoints(services, CATALOGUE_FILE))).toBe("212 new.");
  const points = await stored();
  expect(points.filter((p) => p.city === "Fortaleza")).toHaveLength(154);
  expect(points.filter((p) => p.hours.length > 0)).toHaveLength(87);
  expect(points.find((p) => p.name === "Assaí Saboó").city).toBe("Santos");

  expect(formatReport(await importPoints(services, CATALOGUE_FILE))).toBe("0 new, 212 unchanged.");
  expect(await stored()).toEqual(points);
});

test("two imports at once add each point once", async () => {
  await Promise.all([
    importPoints(services, CATALOGUE_FILE),
    importPoints(services, CATALOGUE_FILE),
  ]);
  expect(await stored()).toHaveLength(212);
});

test("a dry run lists what would change and writes nothing", async () => {
  expect(formatReport(await load([ALFA], { dryRun: true }))).toContain("line 2: Loja Alfa");
  expect(await stored()).toEqual([]);
});

describe("a bad row", () => {
  test.each([
    ["c,Gama,Rua C,,-38.5,glass,,", "lat is missing"],
    ["c,Gama,Rua C,-3.812.345,-38.5,glass,,", "not in decimal degrees"],
    ["c,Gama,Rua C,-3,8,-38,5,glass,,x", "more cells than the header"],
    ["c,Gama,Rua C,-38.5,-3.8,glass,,", "look swapped"],
    ["c,Gama,Rua C,-23.56,-46.65,glass,,", "only lamp collection points"],
    ["c,Gama,Rua C,-3.8,-38.5,urânio,,", '"urânio" is not a category'],
    ["c,Ga\0ma,Rua C,-3.8,-38.5,glass,,", "cannot be stored"],
    ['c,"Gama,Rua C,-3.8,-38.5,glass,,', "quotation mark"],
    ["a,Gama,Rua C,-3.8,-38.5,glass,,", "of line 2"],
  ])("%j is named by line and cause", async (row, cause) => {
    const report = await load([ALFA, "", row]);
    expect(report.invalid).toEqual([{ at: "line 4", text: expect.stringContaining(cause) }]);
    expect(await stored()).toEqual([]);

    await load([ALFA, "", row], { skipInvalid: true });
    expect(await stored()).toHaveLength(1);
  });
});

describe("a later import", () => {
  beforeEach(() => load([ALFA, BETA]));

  test("updates what the file changed", async () => {
    await load([ALFA.replace("17:00", "18:00"), BETA]);
    expect((await stored()).map((p) => [p.version, p.hours[0]?.closes])).toEqual([
      [2, "18:00"],
      [1, undefined],
    ]);
  });

  test("keeps a moderator's edit, even after an export has been imported", async () => {
    await db.updateTable("points").set({ phone: "8532521234" }).execute();
    await importPoints(services, folder.write("export.csv", await exportPoints(db)));
    await load([ALFA.replace("17:00", "18:00")]);
    expect((await stored())[0]).toMatchObject({ phone: "8532521234", version: 2 });
  });

  test("does not bring back a removed point, from this list or another", async () => {
    await db.deleteFrom("points").execute();
    expect((await load([ALFA])).removed).toHaveLength(1);
    expect((await load([ALFA.replace("a,", "other-a,")])).duplicate).toHaveLength(1);
    expect(await stored()).toEqual([]);
  });

  test("keeps hours that the file omits or that cannot be read", async () => {
    const report = await load([ALFA.replace("Mo-Fr 08:00-17:00", "comercial")]);
    expect(report.warnings).toEqual([{ at: "line 2", text: expect.stringContaining("comercial") }]);
    await load(
      ["a,Loja Alfa,Rua A 1,-3.73,-38.52,batteries"],
      {},
      HEADER.replace(",hours,phone", ""),
    );
    expect((await stored())[0].hours).toHaveLength(5);
  });

  test("does not put a newer date on facts that it did not take", async () => {
    await db
      .updateTable("points")
      .set({ category_ids: ["phones"] })
      .execute();
    const report = await load([`${ALFA},2027`], {}, `${HEADER},source_date`);
    expect(report.edited).toEqual([{ at: "line 2", text: "Loja Alfa: category_ids" }]);
    expect((await stored())[0].source_date).toBeNull();
  });

  test("does not overwrite a point because another list uses its id", async () => {
    const report = await load(["a,Outro Lugar,Rua Z,-3.732,-38.52,glass,,"]);
    expect(report.invalid[0].text).toContain('belongs to "Loja Alfa"');
  });

  test("leaves out another source's copy of a point, unless told to keep it", async () => {
    const rows = [
      "x,Loja Alfa Centro,Rua A,-3.731,-38.52,batteries,,",
      "y,Loja Delta,Rua D,-3.731,-38.52,batteries,,",
    ];
    expect((await load(rows)).duplicate).toEqual([
      { at: "line 2", text: 'Loja Alfa Centro: probably "Loja Alfa", 111 m away' },
    ]);
    expect(await stored()).toHaveLength(3);
    await load(rows, { keepDuplicates: true });
    expect(await stored()).toHaveLength(4);
  });
});

test("an export is safe in a spreadsheet, and imports again without loss", async () => {
  await importPoints(services, CATALOGUE_FILE);
  await addPoint({
    name: '=HYPERLINK("x")',
    address: "'+ Rua; 1",
    note: "@a,\nb",
    phone: "08002754400",
  });
  await addPoint({ name: "None", address: "?", note: "Não informado" });
  const essentials = async () =>
    (await stored())
      .map(({ id, cursor, created_at, updated_at, ...point }) => JSON.stringify(point))
      .sort();
  const before = await essentials();

  const csv = await exportPoints(db);
  expect(csv).toContain(`"'=HYPERLINK(""x"")"`);
  expect(csv).toContain(",-3.7275,-38.5267,");
  const file = folder.write("export.csv", csv);
  expect(formatReport(await importPoints(services, file))).toBe("0 new, 214 unchanged.");

  await empty();
  await importPoints(services, file);
  expect(await essentials()).toEqual(before);
  expect(await exportPoints(db)).toBe(csv);
});

test.each([
  ["its owner deleted", "approved", (owner, id) => owner.call("DELETE", `/points/${id}`)],
  [
    "went with its owner's account",
    "pending",
    (owner) => owner.call("DELETE", "/me", { password: owner.password }),
  ],
])("an old export does not bring back a point that %s", async (_, status, remove) => {
  const owner = await addPerson();
  const { id, name } = await addPoint({ owner_uid: owner.user.uid });
  const file = folder.write("export.csv", await exportPoints(db));
  await db.updateTable("points").set({ status }).execute();
  await remove(owner, id);

  expect((await importPoints(services, file)).removed).toHaveLength(1);
  expect(await stored()).toEqual([]);
  const records = await db.selectFrom("imported_rows").selectAll().execute();
  expect(JSON.stringify(records)).not.toContain(name);
});
