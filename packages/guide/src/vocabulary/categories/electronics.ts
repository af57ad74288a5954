export const electronics = {
  pt: `
    # Computers
    computador, notebook, eletrônicos, televisão, TV, lixo eletrônico, tablet, impressora,
    monitor, teclado, mouse, eletroeletrônico, e-lixo, sucata eletrônica, aparelho eletrônico,
    aparelho?, informática, PC, CPU, desktop, gabinete, netbook, ultrabook, note, servidor,
    multifuncional, scanner, copiadora, máquina de xerox, fax, webcam, estabilizador, nobreak,
    no break, tela?, tela de computador, tela de notebook, tela de TV, mesa digitalizadora,
    leitor de livro digital, livro eletrônico

    # Parts
    placa-mãe, placa de vídeo, placa de circuito, placa eletrônica, placa de computador,
    placa de rede, placa de som, placa de TV, placa solar, painel solar, processador, memória RAM,
    pente de memória, HD, HD externo, disco rígido, SSD, pen drive, pendrive, cartão de memória,
    cartão SD, fonte, cooler, circuito, capacitor, resistor, transformador, reator,
    máquina de fumaça,
    reator de lâmpada, disquete, CD, DVD, fita cassete, fita VHS, fita de vídeo, tubo de imagem,
    tubo de TV, motor elétrico

    # Cables and power
    cabo, fio, fiação, fio elétrico, cabo USB, cabo HDMI, cabo de rede, cabo de força, extensão,
    filtro de linha, régua de tomada, adaptador, benjamim, tomada, plugue, interruptor, disjuntor,
    soquete, bocal, carregador de notebook, carregador de pilha, carregador de bateria,
    carregador portátil, power bank, powerbank, bateria externa, bateria portátil

    # Picture and sound
    televisor, TV de tubo, TV de LED, TV de plasma, smart TV, TV box, LCD, controle remoto,
    controle, conversor digital, receptor, decodificador, antena, parabólica, videocassete,
    aparelho de DVD, Blu-ray, projetor, datashow, home theater, soundbar, som, aparelho de som,
    caixa de som, caixinha de som, caixa amplificada, caixa acústica, caixa bluetooth,
    caixinha bluetooth, caixa JBL, caixinha JBL, mesa de som, paredão, alto-falante, amplificador,
    microfone, micro system, rádio, rádio de pilha, radinho, radiola, vitrola, toca-discos,
    toca-fitas, gravador, walkman, discman, MP3, fone de ouvido, fone, fone bluetooth, headset,
    câmera, câmera de segurança, máquina fotográfica, filmadora, guitarra, porta-retrato digital

    # Around the house
    roteador, modem, repetidor, telefone fixo, telefone sem fio, interfone, campainha, alarme,
    sensor, detector de fumaça, babá eletrônica, videogame, video game, console, joystick,
    cartucho de videogame, drone, brinquedo eletrônico, brinquedo de pilha, brinquedo com pilha,
    brinquedo com bateria, carrinho de controle remoto, hoverboard, patinete elétrico, relógio,
    smartwatch, pulseira inteligente, despertador, calculadora, maquininha de cartão,
    máquina de cartão, maquineta, GPS, lanterna, luminária, luz de emergência,
    luminária de emergência, abajur, lustre, raquete elétrica, raquete de mosquito,
    raquete de muriçoca, balança, furadeira, parafusadeira, lixadeira, esmerilhadeira,
    ferro de solda, multímetro

    # Health and grooming
    escova de dente elétrica, barbeador elétrico, máquina de cortar cabelo, máquina de barbear,
    depilador, termômetro digital, aparelho de pressão, medidor de pressão, medidor de glicose,
    glicosímetro, oxímetro, nebulizador, aparelho de aerossol, aparelho auditivo

    # Brands
    iPad, iPod, iMac, MacBook, Chromebook, Kindle, AirPods, Apple Watch, Galaxy Tab, Mi Band,
    Alexa, Echo Dot, Chromecast, Fire Stick, Roku, PlayStation, PS2, PS3, PS4, PS5, Xbox,
    Nintendo, Wii, Atari, GoPro, JBL, Dell?, Lenovo?, Acer?, Asus?, Positivo?, Multilaser?,
    Intelbras?, TP-Link, Sony?, LG?, HP?, Epson?, Canon?, Philco?, Semp?, Toshiba?, CCE?,
    Gradiente?, AOC?, TCL?, Logitech?, Makita?

    # Less common devices
    all in one, leitor de cartão, leitor de código de barras, hub USB, switch, mouse sem fio,
    placa lógica, fonte de notebook, fonte de computador, cabo de TV, cabo coaxial, cabo VGA,
    Arduino, Raspberry Pi, caixa registradora, relógio de ponto, agenda eletrônica,
    máquina de escrever, máquina de calcular, retroprojetor, plotter, plastificadora,
    fragmentadora, rádio-relógio, rádio comunicador, walkie-talkie, pager, som de carro,
    central multimídia, subwoofer, receiver, karaokê, teclado musical, violão elétrico,
    ring light, óculos de realidade virtual, controle de videogame, controle de portão,
    fita de videogame, cartucho de Nintendo, cartucho de Atari, cartucho de jogo, Game Boy,
    Mega Drive, PSP, Tamagotchi, fechadura eletrônica, rastreador, AirTag, DVR, inversor,
    robô aspirador, serra elétrica, pistola de cola quente, massageador, vibrador, Garmin,
    Amazfit, Vaio, Compaq, ThinkPad, Inspiron, DeskJet, LaserJet, D-Link, Kingston, SanDisk,
    Seagate, Nikon, Kodak, Fire TV, leitor de DVD, tocador de CD, celular de brinquedo`,
  en: `
    electronics, e-waste, ewaste, computer, laptop, television, printer, keyboard, screen?,
    router, cable, cord, power cord, power strip, power supply, laptop charger, battery charger,
    portable charger, remote control, remote, headphones, earphones, earbuds, speaker, stereo,
    hard drive, hard disk, flash drive, USB stick, memory card, motherboard, circuit board,
    graphics card, controller, calculator, watch, clock, flashlight, drill, projector, e-reader,
    electric toothbrush, shaver, digital thermometer, hearing aid, smoke detector, smoke alarm,
    VCR`,
};
