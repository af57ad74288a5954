export const mercuryThermometer = {
  pt: `
    # Mercury
    termômetro de mercúrio, termômetro, termômetro de vidro, mercúrio, azougue,
    aparelho de pressão de mercúrio`,
  en: `
    mercury thermometer, thermometer, mercury`,
};
