export const glass = {
  pt: `
    # Bottles and jars
    vidro, garrafa de vidro, pote de vidro, garrafa, frasco de vidro, embalagem de vidro,
    garrafa de vinho, garrafa de cerveja, garrafa de cachaça, garrafa de uísque,
    garrafa de whisky, garrafa de vodka, garrafa de espumante, garrafa de champanhe,
    garrafa de licor, garrafa de azeite, vidro de azeite, garrafão de vinho, litro de cachaça,
    long neck, litrão, casco, casco de cerveja, casco de refrigerante, vasilhame, meiota,
    burrinho, vidro de conserva, vidro de palmito, vidro de azeitona, vidro de maionese,
    vidro de café, vidro de perfume, frasco de perfume, pote de geleia, pote de conserva,
    pote de palmito, pote de azeitona, pote de papinha, copo de vidro, copo americano,
    copo quebrado, taça, jarra, caco, caco de vidro, Heineken?, Ypióca?, pote de Nescafé`,
  en: `
    glass, glass bottle, glass jar, jar, wine bottle, beer bottle, jam jar, perfume bottle,
    broken glass`,
};
