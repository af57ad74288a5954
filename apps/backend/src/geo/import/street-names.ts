import { fold } from "@ondeixo/rules";
import { capitalize } from "es-toolkit";
import { OTHER_WORDS, STREET_TYPES, TITLES } from "../geocoder/abbreviations";
import { typeFamily } from "../geocoder/name-index";
import { ESTATE, LINK, ROMAN, readName } from "../geocoder/words";

/** What the city's files add to tell namesakes apart: "(BONSUCESSO)", "/ ANCURI". */
const QUALIFIER = /\s*[(/,].*/;

/** "AV DOR SILAS MUNGUBA (SERRINHA)" as "Avenida Doutor Silas Munguba". */
export function tidyStreetName(text: string): string {
  const name = text.replace(QUALIFIER, "").replace(ESTATE, "").trim();
  if (/\p{Ll}/u.test(name)) return name;
  return name
    .split(/[\s.]+/)
    .map((word, index, words) => {
      const key = fold(word);
      const mayBeTitle = index > 0 && index < words.length - 1;
      if (mayBeTitle && /^(nsa?|com)$/.test(key))
        return key === "com" ? "Comendador" : "Nossa Senhora";
      const whole =
        index === 0
          ? STREET_TYPES.get(key)
          : mayBeTitle && (TITLES.get(key) ?? OTHER_WORDS.get(key));
      if (whole) return whole;
      return LINK.test(key) ? key : ROMAN.test(key) || key.length <= 2 ? word : capitalize(word);
    })
    .join(" ");
}

export function streetKey(text: string): string {
  const name = readName(text);
  return `${typeFamily(name)} ${name.words.join(" ")}`;
}
