import { fold } from "@ondeixo/rules";

/** From "Word short short, …", a map of every folded spelling to the word. */
function table(entries: string): Map<string, string> {
  return new Map(
    entries.split(",").flatMap((entry) => {
      const spellings = entry.trim().split(/\s+/);
      return spellings.map((spelling) => [fold(spelling), spellings[0] ?? ""] as const);
    }),
  );
}

export const STREET_TYPES = table(`Rua r, Avenida av avn ave, Travessa tv trav trv, Alameda al,
  Vila vl, Estrada est estr, Rodovia rod, Beco bc, Praça pc pca, Largo, Viela, Via`);

/** People leave these out of a name, and the city's files shorten them in their own way. */
export const TITLES = table(`Doutor dr dor, Doutora dra, Professor prof pro, Professora profa pra,
  Padre pe pde, Coronel cel, Desembargador des desemb, General gen gal, Marechal mal,
  Monsenhor mons mon, Frei fre, Barão bar, Visconde visc vis, Marquês maq, Duque duq,
  Conselheiro cons cos, Cônego con, Comendador comend, Presidente pres prs, Almirante alm,
  Maestro mae, Livreiro liv, Jornalista jorn jor, Tenente ten, Capitão cap, Major maj,
  Sargento sgt, Engenheiro eng, Deputado dep, Senador sen, Ministro min, Vereador ver,
  Governador gov, Prefeito pref, Brigadeiro brig, Comandante cmte, Historiador, Poeta,
  Arquiteto arq, Escrivão esv, Pastor pat`);

export const OTHER_WORDS = table(`Santa sta, Santo sto, Senhora sra, Nossa nsa, Conjunto conj cj,
  Parque pq, Jardim jd, Cidade cid, Mister mr mit, Francisco fco, Júnior jr`);

const counting = (words: string, first: number, step: number) =>
  words
    .split(" ")
    .flatMap((forms, index) =>
      forms.split("/").map((form) => [form, first + index * step] as const),
    );

export const NUMBER_WORDS = new Map([
  ...counting(
    "um/primeiro dois/segundo tres/terceiro quatro cinco seis sete oito nove dez onze",
    1,
    1,
  ),
  ...counting("doze treze catorze/quatorze quinze dezesseis dezessete dezoito dezenove", 12, 1),
  ...counting("vinte trinta quarenta cinquenta sessenta setenta oitenta noventa", 20, 10),
  ...counting("cem/cento duzentos trezentos quatrocentos quinhentos seiscentos", 100, 100),
  ...counting("setecentos oitocentos novecentos mil", 700, 100),
]);
