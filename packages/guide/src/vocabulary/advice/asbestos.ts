export const asbestos = {
  pt: `
    # Fibre cement
    amianto, telha de amianto, caixa-d'água de amianto, asbesto, fibrocimento,
    telha de fibrocimento, telha ondulada, Brasilit, Eternit, caixa-d'água antiga,
    caixa-d'água velha, caixa-d'água de cimento`,
  en: `
    asbestos sheet, fibre cement`,
};
