export const medicines = {
  pt: `
    # Any medicine
    remédio, medicamento, remédio vencido, comprimido, medicação, fármaco, cachete, piula,
    meizinha, mezinha, farmacinha, amostra grátis, genérico?, manipulado, tarja preta,
    tarja vermelha, remédio controlado, homeopatia, fitoterápico, garrafada, lambedor

    # Forms and packaging
    pílula, cápsula, drágea, pastilha, xarope, pomada, colírio, gotas?, supositório, unguento,
    creme vaginal, creme dermatológico, spray nasal, spray de garganta, soro, soro fisiológico,
    bombinha de asma, bombinha, inalador, ampola, cartela, cartela de comprimido,
    cartela de remédio, blister, bisnaga de pomada, frasco de remédio, vidro de remédio,
    vidro de xarope, caixa de remédio, adesivo de nicotina, emplastro, efervescente, vacina

    # What they are for
    antibiótico, analgésico, anti-inflamatório, antiinflamatório, antialérgico, antitérmico,
    antidepressivo, anticoncepcional, antiácido, antifúngico, antiviral, antigripal,
    anticoagulante, anticonvulsivante, ansiolítico, anestésico, antisséptico, calmante, sonífero,
    corticoide, diurético, laxante, vermífugo, expectorante, descongestionante,
    relaxante muscular, hormônio, anabolizante, quimioterápico, vitamina, polivitamínico,
    suplemento, pílula do dia seguinte, remédio de pressão, remédio de verme, remédio de piolho,
    remédio para queimadura, pomada para queimadura

    # Generic names
    dipirona, paracetamol, ibuprofeno, aspirina, AAS, diclofenaco, nimesulida, cetoprofeno,
    naproxeno, meloxicam, piroxicam, tramadol, codeína, morfina, amoxicilina, azitromicina,
    cefalexina, ciprofloxacino, penicilina, metronidazol, fluconazol, cetoconazol, nistatina,
    neomicina, aciclovir, ivermectina, albendazol, cloroquina, hidroxicloroquina, losartana,
    valsartana, captopril, enalapril, atenolol, propranolol, carvedilol, anlodipino,
    hidroclorotiazida, furosemida, espironolactona, sinvastatina, atorvastatina, varfarina,
    clopidogrel, metformina, glibenclamida, gliclazida, insulina, levotiroxina, omeprazol,
    pantoprazol, ranitidina, simeticona, domperidona, bromoprida, metoclopramida, ondansetrona,
    loratadina, cetirizina, prometazina, prednisona, prednisolona, dexametasona, betametasona,
    budesonida, salbutamol, ambroxol, acetilcisteína, clonazepam, diazepam, alprazolam, zolpidem,
    fluoxetina, sertralina, escitalopram, amitriptilina, venlafaxina, bupropiona, quetiapina,
    risperidona, haloperidol, carbamazepina, fenobarbital, gabapentina, pregabalina, topiramato,
    carbonato de lítio, metilfenidato, melatonina, sildenafila, tadalafila, finasterida,
    minoxidil, isotretinoína, sibutramina, ciclobenzaprina, sulfato ferroso, ácido fólico,
    ácido acetilsalicílico, ácido valproico, ômega 3, complexo B, leite de magnésia,
    óleo de rícino, canabidiol

    # Brands
    Dorflex, Tylenol, Novalgina, Neosaldina, Anador, Advil, Alivium, Buscopan, Buscofem, Cataflam,
    Voltaren, Torsilax, Tandrilax, Miosan, Doril, Melhoral, Cibalena, Sonrisal, Eno, sal de fruta,
    Estomazil, Engov, Epocler, Luftal, Dramin, Plasil, Vonau, Imosec, Floratil, Lacto-Purga,
    Benegrip, Cimegripe, Coristina, Resfenol, Naldecon, Apracur, Multigrip, Vick, Neosoro, Sorine,
    Rinosoro, Allegra, Polaramine, Histamin, Claritin, Fenergan, Aerolin, Berotec, Clenil,
    Predsim, Decadron, Amoxil, Clavulin, Bactrim, Benzetacil, Annita, Rivotril, Lexotan, Frontal,
    Valium, Gardenal, Ritalina, Venvanse, Prozac, Zoloft, Lexapro, Tramal, Glifage, Puran,
    Synthroid, Xarelto, Marevan, Aradois, Viagra, Cialis, Roacutan, Microvlar, Yasmin, Ciclo 21,
    Nebacetin, Bepantol, Hipoglós, Minancora, Gelol, Salonpas, Merthiolate, mercurocromo,
    Biotônico, Centrum, Lavitan, Redoxon, Cebion, Addera, Strepsils, Benalet, Ozempic, Mounjaro`,
  en: `
    medicine, medication, meds, drugs, pills, prescription, capsule, syrup, cough syrup, ointment,
    eye drops, ear drops, nasal spray, inhaler, antibiotics, painkillers, antidepressants,
    vitamins, supplements, aspirin, ibuprofen, acetaminophen, insulin, birth control,
    blister pack, pill bottle, expired tablets, burn cream`,
};
