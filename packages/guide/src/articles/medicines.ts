import type { Article } from "../article";

export const medicines: Article = {
  tip: {
    pt: "Leve na própria embalagem, sem agulhas nem seringas",
    en: "Bring them in their packaging, with no needles or syringes",
  },
  body: {
    pt: `## Como preparar e levar

1. **Separe agulhas, seringas e lancetas.** Elas não vão neste coletor: leve a um posto de saúde, em pote rígido com tampa.
2. **Deixe o remédio na embalagem:** cartela, frasco ou bisnaga. Tire seus dados pessoais.
3. **Guarde trancado** até levar. Um só comprimido pode matar uma criança.
4. **Leve a uma farmácia com coletor.** Entregue ao farmacêutico os controlados, quimioterápicos, bombinhas e adesivos de fentanil.

## Vai aqui

- Remédios de uso humano que venceram ou sobraram em casa
- Remédios manipulados
- As cartelas, os frascos e as bisnagas deles

**Adesivo de fentanil pode matar uma criança mesmo depois de usado.** Dobre com o lado da cola para dentro, siga a bula, guarde trancado e leve logo ao farmacêutico. Nunca jogue no lixo.

## Não vai aqui

- **[Agulhas, seringas e lancetas](/advice/needles):** ponha em um pote rígido, que não fure, de boca larga e com tampa. Garrafa PET é fraca demais. Feche quando chegar a dois terços e leve a um posto de saúde.
- **[Remédio veterinário](/advice/vet-medicine):** fica fora do sistema nacional. Pergunte ao veterinário. A Farmácia-Escola da UFC anunciou em 2019 que receberia; confirme antes.
- **[Termômetro de mercúrio](/advice/mercury-thermometer):** guarde em estojo rígido e pergunte à Prefeitura, no [156](tel:156).
- **[Chapa de raio X](/advice/x-ray):** não jogue no lixo. Devolva à clínica ou ao hospital.
- **Caixas vazias e bulas:** se estiverem limpas, podem ir com o [Papel](/guide/paper).

> **Nunca**
>
> - Não jogue remédio no vaso sanitário nem na pia.
> - Não ponha remédio no lixo nem na reciclagem.
> - Não jogue agulha no lixo, na reciclagem, no vaso nem no coletor de remédios.
> - Não repasse sobras de remédio a outra pessoa.
> - Não fure bombinhas (inaladores).

## Em caso de acidente

**Remédio tomado por engano ou em excesso: ligue já para o SAMU,** [192](tel:192). Não espere sintomas.

- Diga o que foi, quanto e quando. Guarde a embalagem.
- Não provoque vômito nem dê leite ou água.
- Se a pessoa estiver sonolenta e respirando, deite-a de lado.

**Centro de intoxicações:** depois do 192, fale com o CIATox do IJF, que atende 24 horas: [(85) 3255-5012](tel:+558532555012) ou [(85) 3255-5050](tel:+558532555050).

**Se foi de propósito,** ligue primeiro [192](tel:192). Para conversar, o CVV, de prevenção do suicídio, atende de graça no [188](tel:188).

**Furada de agulha usada:** lave com água e sabão e procure atendimento agora. O tratamento preventivo precisa começar em até 72 horas.

**Termômetro de mercúrio quebrado:** afaste as crianças, abra as janelas e desligue ventilador e ar-condicionado.

- Não use aspirador nem vassoura, e não jogue nada no ralo.
- De luvas e máscara, junte as bolinhas com papelão, seringa sem agulha e fita adesiva.
- Ponha em um pote rígido, cubra com água, feche bem e identifique.
- Pergunte à Prefeitura onde entregar, no [156](tel:156).

## Por que importa

Os resíduos de remédio permanecem no solo e na água. E a sobra esquecida na gaveta é um perigo para as crianças da casa.

## Seu direito

No Ceará, farmácias, hospitais e outras unidades de saúde devem ter um local para receber remédios vencidos ou estragados (Lei estadual 15.192/2012, na redação da Lei 15.934/2015; mudanças posteriores não foram conferidas).

A regra federal exige apenas um ponto em farmácia a cada 10 mil habitantes (Decreto 10.388/2020). Nem toda farmácia tem coletor: ligue antes.

## Fontes

- [Assembleia Legislativa do Ceará: Lei 15.934/2015](https://belt.al.ce.gov.br/index.php/legislacao-do-ceara/organizacao-tematica/seguridade-social-e-saude/item/4241-lei-n-15-934-de-29-12-15-d-o-30-12-15)
- [KLA Advogados: o Decreto 10.388/2020](https://klalaw.com.br/logistica-reversa-de-medicamentos-e-regulamentada/)
- [Sincofarma SP: devolução de medicamentos](https://sincofarmasp.com.br/?p=160332)
- [Diário do Nordeste: coleta de remédios na UFC](https://diariodonordeste.verdesmares.com.br/editorias/metro/online/ufc-implementa-a-partir-de-junho-um-posto-de-coleta-de-medicamentos-vencidos-1.2105360)
- [Academia Americana de Pediatria: remédios e crianças](https://publications.aap.org/aapnews/news/16666)
- [BD: descarte de agulhas em casa](https://bd.com/pt-br/our-products/diabetes-care/diabetes-learning-center/insulin-treatment/household-disposal)
- [Ministério da Saúde: profilaxia pós-exposição](https://gov.br/aids/pt-br/assuntos/prevencao-combinada/pep-profilaxia-pos-exposicao-ao-hiv)
- [Catraca Livre: termômetro de mercúrio (2017)](https://catracalivre.com.br/saude-bem-estar/termometro-com-mercurio-sera-proibido-partir-de-2019)
- [Alvo Notícias: o que fazer em uma intoxicação (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)
- [Ministério da Saúde: centros de intoxicações (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
    en: `## Prepare and carry it

1. **Set aside needles, syringes and lancets.** They do not go in this bin: take them to a health post in a rigid, lidded container.
2. **Leave medicine in its packaging:** blister, bottle or tube. Remove your personal details.
3. **Lock it away** until you go. One pill can kill a child.
4. **Take it to a pharmacy with a bin.** Hand controlled drugs, chemotherapy, inhalers and fentanyl patches to the pharmacist.

## Goes here

- Expired or unused household medicines for human use
- Compounded medicines
- Their blister packs, bottles and tubes

**Even a used fentanyl patch can kill a child.** Fold the sticky sides together, follow the leaflet, lock it away and take it promptly to a pharmacist. Never put it in the rubbish.

## Does not go here

- **[Needles, syringes and lancets](/advice/needles):** put them in a rigid, puncture-proof container with a wide mouth and a lid. A PET bottle is too weak. Close it when two-thirds full and take it to a health post (posto de saúde).
- **[Veterinary medicines](/advice/vet-medicine):** the national scheme excludes them. Ask your vet. UFC's Farmácia-Escola announced in 2019 that it would take them; check first.
- **[Mercury thermometers](/advice/mercury-thermometer):** keep them in a rigid case and ask the city council on [156](tel:156).
- **[X-ray film](/advice/x-ray):** do not bin it. Return it to the clinic or hospital.
- **Empty outer boxes and leaflets:** if clean, they can go with [Paper](/guide/paper).

> **Never**
>
> - Do not put medicine down a toilet or sink.
> - Do not put medicine in the rubbish or recycling.
> - Do not put needles in the rubbish, recycling, toilet or medicine bin.
> - Do not pass leftover medicine on to anyone else.
> - Do not pierce an inhaler.

## In an accident

**Medicine taken by mistake, or an overdose: call an ambulance (SAMU) now** on [192](tel:192). Do not wait for symptoms.

- Say what, how much and when. Keep the packaging.
- Do not make the person vomit or give milk or water.
- If they are drowsy and breathing, lay them on their side.

**Poison centre:** after 192, call CIATox at the IJF hospital, open 24 hours: [(85) 3255-5012](tel:+558532555012) or [(85) 3255-5050](tel:+558532555050).

**If it was deliberate,** call [192](tel:192) first. For someone to talk to, the CVV suicide-prevention line is free on [188](tel:188).

**Pricked by a used needle:** wash with soap and water and get medical care now. Preventive treatment must start within 72 hours.

**Broken mercury thermometer:** keep children away, open the windows and turn off fans and air conditioning.

- Do not vacuum or sweep, and put nothing down a drain.
- In gloves and a mask, gather the beads with card, a syringe with no needle and sticky tape.
- Put them in a hard container, cover with water, seal and label it.
- Ask the city council where to take it, on [156](tel:156).

## Why it matters

Medicine residues persist in soil and water. Leftovers forgotten in a drawer are a danger to any child in the house.

## Your right

In Ceará, pharmacies, hospitals and other health units must provide a place to return expired or spoiled medicines (State Law 15.192/2012, as amended by Law 15.934/2015; later changes have not been checked).

The federal rule requires only one pharmacy point for every 10,000 people (Decree 10.388/2020). Not every pharmacy has a bin, so phone first.

## Sources

- [Ceará Legislative Assembly: Law 15.934/2015](https://belt.al.ce.gov.br/index.php/legislacao-do-ceara/organizacao-tematica/seguridade-social-e-saude/item/4241-lei-n-15-934-de-29-12-15-d-o-30-12-15)
- [KLA Advogados: Decree 10.388/2020](https://klalaw.com.br/logistica-reversa-de-medicamentos-e-regulamentada/)
- [Sincofarma SP: the medicine take-back scheme](https://sincofarmasp.com.br/?p=160332)
- [Diário do Nordeste: medicine collection at UFC](https://diariodonordeste.verdesmares.com.br/editorias/metro/online/ufc-implementa-a-partir-de-junho-um-posto-de-coleta-de-medicamentos-vencidos-1.2105360)
- [American Academy of Pediatrics: medicines and children](https://publications.aap.org/aapnews/news/16666)
- [BD: disposing of needles at home](https://bd.com/pt-br/our-products/diabetes-care/diabetes-learning-center/insulin-treatment/household-disposal)
- [Ministry of Health: post-exposure treatment](https://gov.br/aids/pt-br/assuntos/prevencao-combinada/pep-profilaxia-pos-exposicao-ao-hiv)
- [Catraca Livre: mercury thermometers (2017)](https://catracalivre.com.br/saude-bem-estar/termometro-com-mercurio-sera-proibido-partir-de-2019)
- [Alvo Notícias: what to do in a poisoning (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)
- [Ministry of Health: poison centres (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
  },
};
