export const filamentLamp = {
  pt: `
    # Incandescent and halogen
    lâmpada incandescente, lâmpada halógena, incandescente, halógena, dicroica,
    lâmpada de filamento, lâmpada de farol, lâmpada de forno`,
  en: `
    incandescent, halogen, filament bulb`,
};
