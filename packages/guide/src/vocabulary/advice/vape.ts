export const vape = {
  pt: `
    # Vapes
    cigarro eletrônico, vape, vaper, pod, pod descartável, Juul, Elf Bar, Ignite, essência de vape`,
  en: `
    e-cigarette, electronic cigarette, vape pen`,
};
