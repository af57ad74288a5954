export const pt = {
  body: `## Sem conta

- Você não precisa de conta para buscar pontos. Não há anúncios nem rastreadores nossos.
- O que você digita na busca da tela inicial não sai do aparelho.
- Sua localização só é lida com o app aberto e com a sua permissão. Para calcular trajetos e achar pontos de lâmpadas, ela vai ao nosso servidor arredondada para cerca de 100 m. Não guardamos essa posição nem os endereços que você procura.
- O mapa é do Google, que recebe a área exibida e dados do aparelho, conforme a [política do Google](https://policies.google.com/privacy).
- Um problema que você informa fica guardado enquanto o ponto existir, e só a moderação lê.

## Com conta

- Guardamos seu nome, seu e-mail e um hash da senha, nunca a senha.
- Nos formulários, a posição exata do marcador vai ao servidor para achar o endereço e pontos repetidos. Ela só fica guardada se você salvar.
- Um ponto que você cadastra fica público depois de aprovado, com a posição exata do marcador e sem o seu nome. A moderação vê o seu nome. Os problemas que você informa ficam ligados à conta.
- Em uma empresa, a equipe vê o seu nome no histórico dos coletores, e a gerência vê o seu e-mail. Convites e relatórios levam o nome e o e-mail de quem gerencia.
- Só enviamos e-mail para trocar a senha, convidar e entregar relatórios. Um convite é apagado depois de 7 dias.

## No servidor e no aparelho

- Contra abusos, contamos tentativas por um hash do e-mail, da conta ou do endereço IP, por cerca de um dia no máximo. Os registros do servidor não têm IP, posição, senha nem código.
- O aparelho guarda a lista pública de pontos, suas preferências e, na área protegida do sistema, a sua sessão. Sair da conta apaga a sessão.

## Excluir seus dados

Em Mais, toque em Excluir conta. Apagamos a conta, seus pontos não aprovados e, se você gerencia uma empresa, a empresa. Pontos aprovados, problemas informados e mudanças de situação continuam, sem ligação com você. Cópias de segurança guardam os dados até serem substituídas. Para qualquer outro pedido, use o contato que aparece na página do app na loja.`,
};

export const en: typeof pt = {
  body: `## Without an account

- You need no account to look for points. We have no adverts or trackers of our own.
- What you type in Home's search box stays on your phone.
- Your location is read only while the app is open, and with your permission. To work out routes and find lamp points, it goes to our server rounded to about 100 m. We keep neither that position nor the addresses that you look up.
- The map is Google's. Google receives the area shown and data about your device, under [its own policy](https://policies.google.com/privacy).
- A problem that you report is kept for as long as the point exists, and only moderators read it.

## With an account

- We keep your name, your e-mail address and a hash of your password, never the password.
- In a form, the pin's exact position goes to the server, to find its address and any duplicates. It is kept only if you save.
- A point that you add is public once approved, with the exact position of its pin and without your name. Moderators see your name. Problems that you report are linked to your account.
- In a company, the team sees your name in collectors' histories, and the manager sees your e-mail address. Invites and reports carry the manager's name and address.
- We send e-mail only for password resets, invites and reports. An invite is deleted after 7 days.

## On the server and on your phone

- To limit abuse, we count attempts under a hash of an e-mail address, account or IP address, for about a day at most. The server's logs hold no IP address, position, password or code.
- Your phone keeps the public list of points, your preferences and, in the system's protected storage, your sign-in. Signing out erases the sign-in.

## Deleting your data

In More, tap Delete account. We delete the account, your unapproved points and, if you manage a company, the company. Approved points, problem reports and status changes stay, with no link to you. Backups hold data until they are replaced. For any other request, use the contact on the app's store page.`,
};
