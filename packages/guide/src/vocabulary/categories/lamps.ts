export const lamps = {
  pt: `
    # Any lamp
    lâmpada, lâmpada fluorescente, lâmpada queimada, luz?, bico de luz, foco, foco de luz, bulbo,
    lâmpada de vidro, vidro de lâmpada, lâmpada de geladeira, lâmpada de poste,
    lâmpada de emergência, lâmpada de aquário, lâmpada de projetor, luz queimada

    # Fluorescent
    fluorescente, lâmpada econômica, lâmpada eletrônica, lâmpada compacta, lâmpada tubular,
    lâmpada espiral, lâmpada fria, lâmpada branca, lâmpada comprida, lâmpada circular,
    lâmpada de tubo, lâmpada PL, fluorescente compacta, fluorescente tubular, tubo fluorescente,
    tubo de luz, fosforescente, luz fria, luz negra, T5, T8, T10

    # Discharge lamps
    lâmpada de mercúrio, lâmpada de vapor de mercúrio, vapor de mercúrio, lâmpada de sódio,
    vapor de sódio, vapor metálico, lâmpada mista, luz mista, lâmpada UV, lâmpada germicida,
    lâmpada de bronzeamento, HQI, neon, xenon

    # Brands
    Osram, Taschibra, Ourolux, Empalux, Sylvania, Avant, FLC, Kian, Brilia, Philips?

    # Other names
    lâmpada de rosca, lâmpada de bastão, lâmpada palito, lâmpada caracol, lâmpada de abajur,
    lâmpada de teto, lâmpada de garagem, lâmpada ultravioleta, lâmpada de réptil,
    lâmpada de descarga, lâmpada de neon, tubo de lâmpada, tubo de neon, luz fluorescente,
    luz econômica, luz branca, tubular`,
  en: `
    lamp, light bulb, lightbulb, bulb, light?, fluorescent, fluorescent tube, fluorescent lamp,
    tube light, light tube, CFL, energy-saving bulb, mercury lamp, mercury vapor lamp, sodium lamp`,
};
