export const engineOil = {
  pt: `
    # Lubricants
    óleo de motor, óleo de carro, óleo de moto, óleo lubrificante, lubrificante, óleo automotivo,
    óleo de câmbio, óleo de freio, óleo hidráulico, óleo sintético, óleo mineral, óleo de máquina,
    óleo diesel, troca de óleo, filtro de óleo, graxa, estopa, fluido de freio, fluido de direção,
    fluido de transmissão, fluido de radiador, líquido de freio, líquido de radiador,
    líquido de arrefecimento, aditivo de radiador, ATF

    # Brands
    Lubrax, Castrol, Mobil, Havoline, Shell Helix, Motul, Selenia, Petronas, Valvoline, Yamalube,
    Bardahl, Texaco, Liqui Moly`,
  en: `
    engine oil, motor oil, lubricant, oil filter, brake fluid, transmission fluid, coolant,
    antifreeze`,
};
