export const brokenLamp = {
  pt: `
    # Shards
    lâmpada quebrada, caco de lâmpada, fluorescente quebrada`,
  en: `
    broken bulb`,
};
