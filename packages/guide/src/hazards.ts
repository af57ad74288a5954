import type { AdviceId, EmergencyId } from "./answers";
import type { Bilingual } from "./article";

/** Things that pass for a category but must not go to its points, as a question for its map. */
export const LOOK_ALIKES: Partial<Record<string, { id: AdviceId; question: Bilingual }[]>> = {
  oil: [
    {
      id: "engine-oil",
      question: { pt: "É óleo de motor? Não vai aqui", en: "Engine oil? It does not go here" },
    },
  ],
  batteries: [
    { id: "car-battery", question: { pt: "É de carro?", en: "From a car?" } },
    { id: "swollen-battery", question: { pt: "Estufou?", en: "Swollen?" } },
  ],
  phones: [
    { id: "swollen-battery", question: { pt: "A bateria estufou?", en: "Swollen battery?" } },
  ],
  lamps: [
    { id: "broken-lamp", question: { pt: "Quebrou?", en: "Broken?" } },
    { id: "led-lamp", question: { pt: "É de LED?", en: "An LED?" } },
  ],
  medicines: [
    { id: "needles", question: { pt: "Agulhas?", en: "Needles?" } },
    { id: "vet-medicine", question: { pt: "Veterinário?", en: "For animals?" } },
  ],
  debris: [{ id: "asbestos", question: { pt: "Tem amianto?", en: "Any asbestos?" } }],
};

/** The emergency card that a hazardous category's article leads to. */
export const LIKELIEST_EMERGENCY: Partial<Record<string, EmergencyId>> = {
  oil: "oil-fire",
  phones: "battery-fire",
  electronics: "battery-fire",
  batteries: "swallowed-battery",
  lamps: "lamp-break",
  medicines: "poisoning",
};
