export const largeBattery = {
  pt: `
    # Packs
    bateria de nobreak, bateria de bicicleta elétrica, bateria de patinete, bateria estacionária,
    bateria de hoverboard`,
  en: `
    UPS battery, e-bike battery, scooter battery`,
};
