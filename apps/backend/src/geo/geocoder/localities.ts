import { FORTALEZA_CENTRE, fold, isFortaleza, type Bairro } from "@ondeixo/rules";
import { groupBy } from "es-toolkit";
import SearchableMap from "minisearch/SearchableMap";
import type { Town } from "../towns";
import { beginnings, normalise, splitWords } from "./words";

const CAPITALS =
  `Aracaju SE, Belém PA, Belo Horizonte MG, Boa Vista RR, Brasília DF, Campo Grande MS,
  Cuiabá MT, Curitiba PR, Florianópolis SC, Goiânia GO, João Pessoa PB, Macapá AP, Maceió AL,
  Manaus AM, Natal RN, Palmas TO, Porto Alegre RS, Porto Velho RO, Recife PE, Rio Branco AC,
  Rio de Janeiro RJ, Salvador BA, São Luís MA, São Paulo SP, Teresina PI, Vitória ES, Fortaleza CE`.split(
    /,\s+/,
  );

// prettier-ignore
const STATE_NAMES: Record<string, string> = {
  AC: "Acre", AL: "Alagoas", AM: "Amazonas", AP: "Amapá", BA: "Bahia", CE: "Ceará",
  DF: "Distrito Federal", ES: "Espírito Santo", GO: "Goiás", MA: "Maranhão", MG: "Minas Gerais",
  MS: "Mato Grosso do Sul", MT: "Mato Grosso", PA: "Pará", PB: "Paraíba", PE: "Pernambuco",
  PI: "Piauí", PR: "Paraná", RJ: "Rio de Janeiro", RN: "Rio Grande do Norte", RO: "Rondônia",
  RR: "Roraima", RS: "Rio Grande do Sul", SC: "Santa Catarina", SE: "Sergipe", SP: "São Paulo",
  TO: "Tocantins",
};

/** What people still call some bairros. */
const OTHER_NAMES: Record<string, string[]> = {
  Tauape: ["São João do Tauape"],
  Ellery: ["Vila Ellery"],
  "Prefeito José Walter": ["José Walter", "Zé Walter", "Conjunto José Walter"],
  "Engenheiro Luciano Cavalcante": ["Luciano Cavalcante"],
  "Manoel Sátiro": ["Vila Manoel Sátiro"],
  Panamericano: ["Pan Americano"],
  Bonsucesso: ["Bom Sucesso"],
  "Jóquei Clube": ["Jockey Club", "Jóquei"],
};

export type Localities = ReturnType<typeof createLocalities>;

/** Capitals and Ceará's towns are what a person here most likely means. */
export const prominence = ({ city, state }: Town) =>
  Number(CAPITALS.includes(`${city} ${state}`)) * 2 + Number(state === "CE");

export function createLocalities(bairros: Bairro[], towns: Town[]) {
  return {
    bairros: indexByPhrase(bairros, ({ name }) => [
      name,
      ...name.replace(/ I+$/, "").split("/"),
      ...(OTHER_NAMES[name] ?? []),
    ]),
    towns: indexByPhrase(seatsOf(towns), ({ city, state }) => [
      city,
      `${city} ${state}`,
      `${city} ${STATE_NAMES[state]}`,
    ]),
    states: new Set(towns.map(({ state }) => state.toLowerCase())),
  };
}

function seatsOf(towns: Town[]): Town[] {
  return Object.values(groupBy(towns, ({ city, state }) => city + state))
    .map((places) => places.find(({ name, city }) => fold(name) === fold(city)) ?? places[0]!)
    .map((seat) => (isFortaleza(seat) ? { ...seat, ...FORTALEZA_CENTRE } : seat));
}

/** Finds a whole name, or one with a slip in it, and the names that start so while it is unfinished. */
function indexByPhrase<T>(items: T[], namesOf: (item: T) => string[]) {
  const index = new SearchableMap<T[]>();
  for (const item of items) {
    for (const name of new Set(namesOf(item)))
      index.fetch(normalise(splitWords(name)).join(" "), () => []).push(item);
  }

  const exact = (words: string[]) => index.get(normalise(words).join(" ")) ?? [];

  function close(words: string[], unfinished: boolean): T[] {
    const phrase = normalise(words).join(" ");
    const started =
      unfinished && phrase.length > 1
        ? beginnings(phrase).flatMap((start) => [...index.atPrefix(start).values()])
        : [];
    if (started.length > 0 || phrase.length <= 5 || /\d/.test(phrase))
      return [...new Set(started.flat())];
    return [...index.fuzzyGet(phrase, 1).values()].flatMap(([found]) => found);
  }
  return { exact, close };
}
