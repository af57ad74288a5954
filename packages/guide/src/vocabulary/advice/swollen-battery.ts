export const swollenBattery = {
  pt: `
    # Lithium
    bateria estufada, bateria inchada, celular estufado`,
  en: `
    swollen battery`,
};
