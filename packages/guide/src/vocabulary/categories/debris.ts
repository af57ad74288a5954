export const debris = {
  pt: `
    # Building work
    entulho, resto de obra, resto de construção, resto de reforma, material de construção,
    construção?, obra?, reforma?, demolição, metralha, caliça, escombro, tijolo, telha, concreto,
    cimento, argamassa, reboco, rejunte, gesso, drywall, azulejo, piso, cerâmica, porcelanato,
    ladrilho, lajota, revestimento, bloco, cobogó, laje, areia, brita, pedra, cascalho, barro,
    terra, piçarra, mármore, granito, parede?, muro?, forro, caco de telha, caco de tijolo,
    caco de cerâmica, caco de azulejo

    # Fittings and timber
    vaso sanitário, privada, louça sanitária, pia?, madeira?, tábua, ripa, caibro, viga, palete,
    porta?, janela?

    # Other materials
    alvenaria, contrapiso, chapisco, cal, massa de cimento, saco de cimento, paralelepípedo,
    meio-fio, manilha, rodapé, soleira, sanca, placa de gesso, pastilha de parede, ardósia, seixo,
    argila, asfalto, lavatório, bidê, tanque de cimento, sarrafo, tapume, caixote, serragem`,
  en: `
    construction debris, debris, rubble, construction waste, renovation waste, brick, concrete,
    cement, tile, plaster, sand, gravel, wood?, toilet?`,
};
