import type { Translation } from '../../translation';
import type english from '../en/supplies';

export default {
  title: 'Guia de materiais',
  subtitle: 'O que ter para cada serviço',
  lookFor: 'Como escolher',
  items: {
    lamp: {
      name: 'Cabine LED',
      use: 'Cura cada camada por completo.',
      tip: 'O comprimento de onda indicado para o seu gel, luz no polegar e modo de baixo calor.',
    },
    dehydrator: {
      name: 'Desidratador e primer',
      use: 'Tira a oleosidade da unha para o gel não descolar.',
      tip: 'Sem ácido, com pincel fino que não encoste na pele.',
    },
    baseCoat: {
      name: 'Base em gel',
      use: 'Fixa a cor e evita manchas na unha.',
      tip: 'Flexível para unhas finas, com a lista completa de ingredientes para clientes alérgicas.',
    },
    colourGel: {
      name: 'Esmalte em gel',
      use: 'Nudes, um vermelho, branco e preto atendem à maioria dos pedidos.',
      tip: 'Cobertura uniforme em duas camadas finas, sem encolher na ponta.',
    },
    topCoat: {
      name: 'Top coat',
      use: 'Sela o trabalho e mantém o brilho.',
      tip: 'Sem goma, resistente a riscos e que não amarele. Tenha também um fosco.',
    },
    linerBrushes: {
      name: 'Pincéis de traço fino',
      use: 'Linhas finas, francesinha e letras.',
      tip: 'Um curto e um longo que não abram a ponta, com tampa contra a luz.',
    },
    paintingGel: {
      name: 'Gel de pintura',
      use: 'Desenhos que não escorrem.',
      tip: 'Denso, opaco em uma passada e que cure sem enrugar.',
    },
    chrome: {
      name: 'Pó cromado e foil',
      use: 'Efeito espelhado, perolado ou metálico em minutos.',
      tip: 'De uso cosmético e bem fino. Teste antes sobre o seu top coat.',
    },
    stones: {
      name: 'Pedrarias e pingentes',
      use: 'Detalhes que você pode cobrar por unidade.',
      tip: 'Cristais de base reta em vários tamanhos e metal sem níquel.',
    },
    gemGel: {
      name: 'Cola em gel para pedrarias',
      use: 'Segura as pedras até a próxima manutenção.',
      tip: 'Transparente, sem goma e firme, para nada deslizar antes da cura.',
    },
    builderGel: {
      name: 'Gel construtor',
      use: 'Cria o comprimento e reforça o ponto de tensão.',
      tip: 'Autonivelante sem escorrer e que esquente pouco na cura.',
    },
    tips: {
      name: 'Tips de cobertura total',
      use: 'Um alongamento uniforme em menos tempo.',
      tip: 'Finas na cutícula, em muitos tamanhos e com refil por número.',
    },
    forms: {
      name: 'Moldes adesivos',
      use: 'Apoiam o gel ao esculpir ou consertar um canto.',
      tip: 'Firmes, com boa cola e marcação de comprimento.',
    },
    acrylic: {
      name: 'Pó acrílico e monômer',
      use: 'Alongamentos resistentes, sem cabine.',
      tip: 'Monômero EMA, nunca MMA, com pó da mesma linha. Ventile bem.',
    },
    dustCollector: {
      name: 'Coletor de pó',
      use: 'Puxa o pó da lixa antes que você o respire.',
      tip: 'Sucção forte e silenciosa, com filtro fino substituível.',
    },
    nippers: {
      name: 'Alicate e espátula',
      use: 'Empurram e cortam a pele morta para um contorno limpo.',
      tip: 'Aço inox que possa ser esterilizado e afiado. Tenha vários kits.',
    },
    files: {
      name: 'Lixas e polidores',
      use: 'Dão forma e alisam a unha natural.',
      tip: 'Gramatura de 180 a 240, com preço que permita uma nova por cliente.',
    },
    softener: {
      name: 'Amolecedor de cutícula',
      use: 'Solta a cutícula para você cortar menos.',
      tip: 'Ação rápida, fácil de dosar e de enxaguar antes do gel.',
    },
    oil: {
      name: 'Óleo de cutícula',
      use: 'Finaliza todo atendimento e vende bem para uso em casa.',
      tip: 'Base leve, como jojoba, em conta-gotas que não toque a pele.',
    },
    disinfectant: {
      name: 'Desinfetante para instrumentos',
      use: 'Para instrumentos já lavados e a mesa, entre clientes.',
      tip: 'Tempo de ação no rótulo e registro sanitário. As normas locais podem exigir também autoclave.',
    },
    acetone: {
      name: 'Acetona',
      use: 'Dissolve gel removível e acrílico.',
      tip: 'De uso profissional, em frasco dosador vedado. Guarde longe de calor e fogo.',
    },
    wraps: {
      name: 'Papel-alumínio ou presilhas',
      use: 'Mantêm o removedor na unha, longe da pele.',
      tip: 'Já cortado e com algodão, ou presilhas que possam ser desinfetadas.',
    },
    drill: {
      name: 'Lixadeira elétrica',
      use: 'Desbasta o produto antigo antes da remoção ou da manutenção.',
      tip: 'Caneta leve, com pouca vibração, estável em baixa rotação e com reverso.',
    },
    bits: {
      name: 'Brocas de remoção',
      use: 'Cortam gel e acrílico esquentando menos.',
      tip: 'De tungstênio ou cerâmica, com ponta arredondada e corte para a sua mão dominante.',
    },
    gloves: {
      name: 'Luvas e máscaras',
      use: 'Protegem você do pó e do gel não curado.',
      tip: 'Luvas nitrílicas, trocadas após contato com gel ou acetona, e máscara contra pó bem ajustada.',
    },
    sticks: {
      name: 'Palitos de madeira',
      use: 'Empurram o gel amolecido sem raspar a unha.',
      tip: 'Lisos, com ponta chanfrada, em pacote grande para usar uma vez só.',
    },
    wipes: {
      name: 'Lenços sem fiapos',
      use: 'Limpam unhas e pincéis sem deixar fibras no gel.',
      tip: 'Macios, absorventes e já cortados, em caixa que proteja do pó.',
    },
    deskLight: {
      name: 'Luminária de mesa',
      use: 'Mostra a cor real no trabalho e nas fotos.',
      tip: 'Branco neutro, IRC acima de 90, brilho ajustável e sem cintilar na câmera.',
    },
    armRest: {
      name: 'Apoio de braço',
      use: 'Deixa a mão da cliente firme e a sua coluna reta.',
      tip: 'Revestimento que possa ser desinfetado e espaço para a cabine embaixo.',
    },
    footFile: {
      name: 'Lixa de pé e separadores de dedos',
      use: 'Alisam o calcanhar e afastam os dedos na pedicure.',
      tip: 'Cabo de inox com refis descartáveis e separadores novos para cada cliente.',
    },
  },
} satisfies Translation<typeof english>;
