import type { Article } from "../article";

export const phones: Article = {
  tip: {
    pt: "Confira se a bateria não estufou antes de apagar os dados",
    en: "Check the battery is not swollen before erasing your data",
  },
  body: {
    pt: `## Como preparar e levar

1. **Confira a bateria primeiro.** Estufou, vazou ou esquenta demais? Não ligue o aparelho, não recarregue nem leve ao coletor: veja “Em caso de acidente”.
2. **Salve o que é seu.** Faça backup, inclusive das conversas. Transfira banco, Pix, gov.br e códigos de verificação.
3. **Saia das contas e restaure** o padrão de fábrica. Só apagar arquivos não basta.
4. **Tire o chip e o cartão de memória.**
5. **Leve desligado,** com a bateria dentro. Se a tela trincou, ponha em um saco.

## Vai aqui

- Celulares inteiros
- Baterias de celular sem nenhum dano
- Carregadores, cabos e fones de ouvido

**Para apagar um iPhone:** desemparelhe o relógio, faça backup e saia da conta Apple. Depois vá em Ajustes › Geral › Transferir ou Redefinir › Apagar Conteúdo e Ajustes, e apague também o eSIM. Não exclua as fotos uma a uma com a conta conectada: elas somem do iCloud.

**Para apagar um Android:** faça backup, remova a conta Google e busque “redefinir” nas Configurações.

**Se o celular não liga ou está danificado:** remova o aparelho das suas contas pela internet e troque as senhas.

## Não vai aqui

- **[Celular com bateria estufada, furada ou vazando](/advice/swollen-battery):** nem no coletor, nem no lixo. Ligue antes para a assistência técnica do fabricante.
- **Notebook e carregador portátil (power bank):** veja [Eletrônicos](/guide/electronics).
- **Pilhas:** veja [Pilhas e baterias](/guide/batteries).

> **Nunca**
>
> - Não recarregue nem ligue um celular danificado, nem para apagar os dados.
> - Não fure a bateria nem desmonte o aparelho.
> - Não pegue em bateria estufada ou rompida sem proteger as mãos.
> - Não ponha bateria estufada no coletor.
> - Não jogue celular nem bateria no lixo.

## Em caso de acidente

**Fumaça, fogo, chiado ou estalos:** deixe o aparelho onde está, tire todo mundo do local, feche as portas e ligue para os Bombeiros, [193](tel:193). Não volte: o fogo pode recomeçar. A fumaça é tóxica, e quem ficou exposto a ela precisa de socorro urgente: SAMU, [192](tel:192).

**Esquentando demais:** só se for seguro, tire da tomada e ponha o aparelho ao ar livre, longe de portas, janelas e de tudo o que pega fogo.

**Vazando ou com cheiro forte:** é sinal de perigo. Pare de usar e não recarregue. Não toque sem proteger as mãos. Fale com a assistência técnica do fabricante.

**Estufado, mas frio:** pare de usar e não recarregue. Com as mãos protegidas, ponha em uma lata com areia seca, sem vedar. Deixe à sombra, fora dos cômodos da casa, e ligue para a assistência técnica do fabricante antes de levar.

## Por que importa

Uma bateria de lítio danificada pode incendiar a lixeira ou o caminhão da coleta. E o celular reciclado de qualquer jeito libera metais tóxicos.

## Seu direito

As lojas que vendem celular, inclusive as das operadoras, devem receber o aparelho usado nos pontos do sistema de logística reversa (Decreto 10.240/2020). Nem toda loja tem coletor: ligue antes.

Apagar os dados é responsabilidade sua, e a entrega é definitiva (arts. 31 e 32).

## Fontes

- [Decreto 10.240/2020: o papel do consumidor](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-viii-da-participacao-dos-consumidores-no-sistema-de-logi)
- [Decreto 10.240/2020: os deveres do comércio](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-ix-das-obrigacoes-secao-3-dos-comerciantes)
- [Minha Operadora: coleta nas lojas das operadoras](https://minhaoperadora.com.br/onde-jogar-bateria-do-meu-celular-o-fone-carregador-ou-aparelho)
- [Apple: antes de se desfazer do iPhone](https://support.apple.com/pt-br/HT201351)
- [Diário do Grande ABC: descarte de eletrônicos (2022)](https://dgabc.com.br/Noticia/3874708/dicas-para-realizar-o-descarte-correto-de-eletroeletronicos)
- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)
- [Condado de Kane, EUA: baterias de lítio danificadas](https://kanecountyil.gov/Recycling/Pages/damagedlithiumbatteries.aspx)
- [Call2Recycle: baterias danificadas](https://call2recycle.ca/faqs/category/ddr-batteries/)`,
    en: `## Prepare and carry it

1. **Check the battery first.** Swollen, leaking or very hot? Do not switch it on, charge it or take it to a collection bin: see “In an accident”.
2. **Save what is yours.** Back up, chats included. Move your bank, Pix and gov.br access and two-step codes.
3. **Sign out, then reset it** to factory settings. Deleting files is not enough.
4. **Take out the SIM and memory card.**
5. **Carry it switched off,** with the battery inside. Bag it if the screen is cracked.

## Goes here

- Whole mobile phones
- Undamaged phone batteries
- Chargers, cables and earphones

**To erase an iPhone:** unpair your watch, back up and sign out of your Apple account. Then go to Settings › General › Transfer or Reset › Erase All Content and Settings, and erase the eSIM too. Do not delete photos by hand while signed in: they go from iCloud as well.

**To erase an Android phone:** back up, remove the Google account, then search Settings for “reset”.

**If the phone is dead or damaged:** remove it from your accounts online and change your passwords.

## Does not go here

- **[A phone with a swollen, pierced or leaking battery](/advice/swollen-battery):** not in a collection bin, and not in the rubbish. Phone the maker's service centre first.
- **Laptops and power banks:** see [Electronics](/guide/electronics).
- **Household batteries:** see [Batteries](/guide/batteries).

> **Never**
>
> - Do not charge or switch on a damaged phone, even to erase it.
> - Do not pierce the battery or take the phone apart.
> - Do not touch a swollen or split battery with bare hands.
> - Do not put a swollen battery in a collection bin.
> - Do not put a phone or its battery in the rubbish.

## In an accident

**Smoke, flames, hissing or popping:** leave the phone where it is, get everyone out, close the doors and call the fire brigade on [193](tel:193). Stay out: it can catch fire again. The fumes are toxic, and anyone exposed to them needs urgent care: call an ambulance (SAMU) on [192](tel:192).

**Getting very hot:** only if it is safe, unplug the phone and put it outdoors, clear of doors, windows and anything that burns.

**Leaking, or giving off a sharp smell:** this is a danger sign. Stop using it and do not charge it. Do not touch it with bare hands. Phone the maker's service centre.

**Swollen but cool:** stop using it and do not charge it. With your hands protected, pack it in dry sand in an unsealed tin. Keep it in the shade, outside your living space, and phone the maker's service centre before taking it in.

## Why it matters

A damaged lithium battery can set a bin or a refuse lorry alight. A phone that is crudely recycled releases toxic metals.

## Your right

Shops that sell phones, mobile operators included, must take used ones at the take-back scheme's points (Decree 10.240/2020). Not every shop has a bin, so phone first.

Erasing your data is your responsibility, and handing a phone in is final (arts. 31 and 32).

## Sources

- [Decree 10.240/2020: the consumer's part](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-viii-da-participacao-dos-consumidores-no-sistema-de-logi)
- [Decree 10.240/2020: retailers' duties](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-ix-das-obrigacoes-secao-3-dos-comerciantes)
- [Minha Operadora: bins in operators' shops](https://minhaoperadora.com.br/onde-jogar-bateria-do-meu-celular-o-fone-carregador-ou-aparelho)
- [Apple: before parting with an iPhone](https://support.apple.com/pt-br/HT201351)
- [Diário do Grande ABC: disposing of electronics (2022)](https://dgabc.com.br/Noticia/3874708/dicas-para-realizar-o-descarte-correto-de-eletroeletronicos)
- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)
- [Kane County, USA: damaged lithium batteries](https://kanecountyil.gov/Recycling/Pages/damagedlithiumbatteries.aspx)
- [Call2Recycle: damaged batteries](https://call2recycle.ca/faqs/category/ddr-batteries/)`,
  },
};
