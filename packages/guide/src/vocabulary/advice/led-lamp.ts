export const ledLamp = {
  pt: `
    # Bulbs and fittings
    lâmpada de LED, LED?, bulbo de LED, tubo de LED, tubular de LED, fita de LED, painel de LED,
    luz de LED, refletor, plafon, spot, lâmpada inteligente, pisca-pisca, luzes de Natal`,
  en: `
    LED bulb, LED lamp, LED light, LED strip, smart bulb, Christmas lights, fairy lights`,
};
