export const appliances = {
  pt: `
    # Large
    geladeira, fogão, eletrodoméstico, máquina de lavar, micro-ondas, microondas, ventilador,
    ar-condicionado, refrigerador, freezer, frigobar, gelágua, bebedouro, purificador, lavadora,
    tanquinho, secadora, lava e seca, lava-louças, lava-roupas, centrífuga, forno, forno elétrico,
    cooktop, coifa, depurador, exaustor, split, climatizador, aquecedor, adega, linha branca,
    máquina de costura, bomba d'água

    # Small
    liquidificador, batedeira, cafeteira, sanduicheira, torradeira, air fryer, airfryer,
    fritadeira, grill, mixer, espremedor, multiprocessador, processador de alimentos,
    panela elétrica, chaleira elétrica, pipoqueira, ferro de passar, ferro de engomar,
    ferro elétrico, aspirador, enceradeira, secador, chapinha, prancha de cabelo, babyliss,
    chuveiro elétrico, chuveiro, umidificador, eletroportátil, cortador de grama,
    motor de geladeira

    # Brands
    Brastemp, Consul, Electrolux, Esmaltec, Arno, Walita, Mondial, Britânia, Mallory, Cadence,
    Oster, Dako, Midea, Springer, Frigidaire

    # Other appliances
    máquina de café, máquina de pão, máquina de gelo, máquina de secar, panela de arroz, forninho,
    churrasqueira elétrica, fogareiro, moedor, iogurteira, sorveteira, vaporizador, ferro a vapor,
    lavadora de alta pressão, escova secadora, ducha, torneira elétrica, circulador de ar,
    ventilador de teto, condensadora, cervejeira, congelador, Nespresso?, Lorenzetti`,
  en: `
    appliance, fridge, refrigerator, stove, cooker, oven, microwave, washing machine, washer,
    dryer, dishwasher, air conditioner, fan, blender, toaster, kettle, coffee maker,
    vacuum cleaner, hair dryer, iron`,
};
