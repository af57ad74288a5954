export const chemicals = {
  pt: `
    # Cleaning, fuel and beauty
    produto químico, químico, produto de limpeza, soda cáustica, água sanitária, Qboa, cloro,
    ácido, ácido muriático, amônia, amoníaco, formol, desinfetante, desentupidor, alvejante,
    limpa-forno, creolina, álcool, querosene, gasolina, diesel, etanol, combustível,
    fluido de isqueiro, acetona, esmalte, tinta de cabelo, tintura, água oxigenada, cola?,
    fertilizante, cosmético, maquiagem, perfume?`,
  en: `
    chemicals, bleach, acid, caustic soda, drain cleaner, cleaning product, gasoline, petrol,
    kerosene, fuel, nail polish, glue`,
};
