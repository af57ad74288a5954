export const leakingBattery = {
  pt: `
    # Household cells
    pilha vazando, pilha estourada, pilha enferrujada`,
  en: `
    leaking battery`,
};
