export const oil = {
  pt: `
    # Frying
    óleo de cozinha, óleo, óleo e gordura, óleo de fritura, óleo usado, gordura, azeite,
    óleo vegetal, óleo comestível, óleo de comida, óleo de fritar, óleo de cozinhar, fritura,
    óleo de panela, óleo da frigideira, óleo da fritadeira, óleo de pastel, óleo de peixe,
    óleo de batata frita, óleo de salgado, óleo de restaurante, óleo de lanchonete, óleo saturado,
    óleo de sardinha, óleo de atum, óleo de conserva, borra de óleo

    # Kinds of oil and fat
    óleo de soja, óleo de milho, óleo de girassol, óleo de canola, óleo de coco, óleo de dendê,
    óleo de algodão, óleo de palma, óleo de amendoim, óleo de gergelim, óleo de babaçu,
    óleo de pequi, óleo de linhaça, óleo composto, azeite de oliva, azeite de dendê, dendê, banha,
    banha de porco, sebo, gordura vegetal, gordura animal, gordura de frango, gordura de carne,
    gordura de bacon, manteiga, manteiga da terra, manteiga de garrafa, margarina,
    graxa de galinha, graxa de comida

    # Brands
    Liza, Soya, Salada?, Mazola, Purilev, Sinhá, Gallo, Andorinha, Concórdia, Primor

    # Other dishes
    óleo de coxinha, óleo de frango, óleo de churros, óleo de acarajé, óleo de arroz,
    óleo de abacate, óleo de uva, azeite extravirgem, gordura de churrasco, gordura de porco,
    gordura de fritura, gordura hidrogenada, gordura da air fryer, nata, ghee`,
  en: `
    cooking oil, oil, oil and grease, frying oil, fryer oil, vegetable oil, olive oil,
    kitchen oil, soybean oil, sunflower oil, canola oil, coconut oil, palm oil, corn oil, grease,
    kitchen grease, bacon grease, fat, lard, butter`,
};
