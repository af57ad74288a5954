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
    vidro de xarope, caixa de remédio, adesivo de nicotina, emplastro, efervescente, vacina,
    solução nasal, solução oftálmica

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
    Biotônico, Centrum, Lavitan, Redoxon, Cebion, Addera, Strepsils, Benalet, Ozempic, Mounjaro

    # Less common generic names
    aceclofenaco, celecoxibe, cetorolaco, carisoprodol, orfenadrina, escopolamina, ampicilina,
    claritromicina, clindamicina, doxiciclina, tetraciclina, levofloxacino, norfloxacino,
    nitrofurantoína, sulfametoxazol, sulfadiazina, mupirocina, rifampicina, miconazol,
    terbinafina, secnidazol, mebendazol, nitazoxanida, oseltamivir, olmesartana, ramipril,
    metoprolol, bisoprolol, nifedipino, clortalidona, indapamida, metildopa, clonidina, digoxina,
    amiodarona, rosuvastatina, ezetimiba, fenofibrato, rivaroxabana, heparina, glimepirida,
    dapagliflozina, semaglutida, orlistate, alopurinol, colchicina, alendronato, metotrexato,
    tamoxifeno, tansulosina, esomeprazol, loperamida, lactulose, bisacodil, dimenidrinato,
    desloratadina, fexofenadina, dexclorfeniramina, hidroxizina, hidrocortisona, beclometasona,
    montelucaste, carbocisteína, bromazepam, lorazepam, paroxetina, citalopram, duloxetina,
    nortriptilina, trazodona, mirtazapina, olanzapina, aripiprazol, clorpromazina, lamotrigina,
    fenitoína, levetiracetam, levodopa, donepezila, memantina, biperideno, levonorgestrel,
    estradiol, progesterona, testosterona, oxicodona, metadona, fentanil, lidocaína, clorexidina,
    timolol, diosmina

    # Less common brands
    Aerolin spray, Alenia, Seretide, Symbicort, Atrovent, Nasonex, Avamys, Naridrin, Decongex,
    Desalex, Loratamed, Celestamine, Diprospan, Quadriderm, Trok, Candicort, Canesten, Vodol,
    Nizoral, Zovirax, Hirudoid, Calminex, Biofenac, Flanax, Profenid, Toragesic, Lisador, Cefaliv,
    Enxak, Sedalgina, Dorilax, Ponstan, Atroveran, Nisulid, Keflex, Flagyl, Tamiflu, Fluimucil,
    Mucosolvan, Bisolvon, Melagrião, Vick Vaporub, Gaviscon, Mylanta, Pepsamar, Eparema, Xantinon,
    Tamarine, Dulcolax, Enterogermina, Digesan, Selozok, Concor, Lasix, Crestor, Forxiga,
    Jardiance, Diamicron, Euthyrox, Rybelsus, Daflon, Diane 35, Selene, Cerazette, Tegretol,
    Depakote, Haldol, Seroquel, Stilnox, Dormonid, Lyrica, Systane, Lacrifilm, Moura Brasil,
    Neutrofer, Noripurum, Citoneurin, Targifor

    # Other things from the medicine box
    anti-hipertensivo, anti-histamínico, antipsicótico, antiemético, broncodilatador,
    contraceptivo, probiótico, colágeno, própolis, floral, iodo, purgante, tranquilizante,
    fortificante, remédio líquido, remédio de gripe, remédio de tosse, remédio de dormir,
    remédio de diabetes, solução oral, suspensão oral, flaconete, gel para dor,
    óleo de fígado de bacalhau, óleo de copaíba, tubo de pomada, spray de asma`,
  en: `
    medicine, medication, meds, drugs, pills, prescription, capsule, syrup, cough syrup, ointment,
    eye drops, ear drops, nasal spray, inhaler, antibiotics, painkillers, antidepressants,
    vitamins, supplements, aspirin, ibuprofen, acetaminophen, insulin, birth control,
    blister pack, pill bottle, expired tablets, burn cream`,
};
