/** Everyday words that name no waste. Knowing them keeps them from being read as typos. */
export const FILLER = `
  onde aonde como qual quem quando quanto que porque cadê eu ele ela nós você vocês gente me se isso
  isto esse essa este esta aquele aquela aqui ali lá perto longe agora hoje ontem amanhã já ainda
  não sim mais menos muito muita pouco bem mal tudo todo toda algum alguma alguém outro outra por
  favor obrigado oi olá bom boa dia tarde noite ano mês semana tempo depois antes mas ou até sobre
  jogo jogar joga joguei fora descarto descartar descarte descarta rebolo rebolar rebola boto botar
  bota levo levar leva deixo deixar deixa deixei entrego entregar entrega coloco colocar doar doo
  doação reciclar recicla reciclagem reciclável coleta coletar recolhe recolher recebe receber aceita
  buscar busca pegar pega vender compra comprei devolver guardar livrar desfazer tirar tirei faço
  fazer faz fiz posso pode podem devo quero queria preciso gostaria saber sei tenho tem tinha temos
  estou tô tá estão era foi ser vai vou vem veio fica ficou deu dá dar sobrou sobraram sobra resto
  juntei juntar achei encontrei ganhei troquei trocar mudei mudar limpei limpar usei usar uso usa
  acabou parou pifou pifado funciona funcionando presta serve servem liga carrega gela venceu
  venceram vencido validade cortei cortar derrubei reformei morreu faleceu cabe cabem passou
  velho velha véi véio véia novo nova antigo antiga usado vazio vazia cheio cheia sujo suja limpo
  limpa seco seca grande pequeno pequena estragado quebrado rasgado mofado gasto gasta ruim defeito
  descarregado viciado esculhambado desmantelado lascado escangalhado encostado parado estado certo
  correto corretamente maneira jeito forma monte ruma bocado mói vários várias dois duas três dez
  quilo litro pedaço peça coisa troço negócio treco bregueço cacareco tralha lixo resíduo material
  casa apartamento condomínio prédio quarto sala cozinha banheiro quintal garagem varanda teto rua
  escritório trabalho empresa escola colégio igreja loja mercado farmácia posto ponto local lugar
  ecoponto bairro cidade centro Fortaleza Ceará Aldeota Messejana Meireles Parangaba Benfica Papicu
  Montese Fátima Caucaia barra praia ralo esgoto chão festa evento tratamento almoço jantar horário
  vômito enjoo dor febre gripe tosse cabeça pressão coração estômago diarreia alergia doente médico
  quebrar queimar comer beber tomar toma tomo tomava lavar abrir aberto fechado embalar separar
  mãe mainha pai avó vó vovó tia tio irmão irmã marido esposa mulher homem vizinho vizinha amigo macho
  arre égua oxe oxente vixe eita valha armaria diacho marminino rapaz cabra quanta tanta tanto
  quatro cinco seis sete oito nove onze doze quinze trinta cem dúzia metade Botafogo Flamengo
  where what how who which when i we you it is are was be have has had does should could want need to
  go goes put take throw away out dispose disposal get rid recycle recycling donate drop off bring
  near nearby this that these there old used dead empty full expired unused leftover left over broken
  working worn spent small large big waste trash garbage rubbish bin home house please not at stuff`;
