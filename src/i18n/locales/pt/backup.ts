import type { Translation } from '../../translation';
import type english from '../en/backup';

export default {
  title: 'Backup',
  last: 'Último backup',
  never: 'Nenhum ainda',
  onPhone: 'Neste celular: {{onPhone}}',
  count: {
    clients_one: '{{number}} cliente',
    clients_other: '{{number}} clientes',
    photos_one: '{{number}} foto',
    photos_other: '{{number}} fotos',
  },
  now: 'Fazer backup agora',
  nowCaption:
    'Um arquivo com todos os registros e fotos. Guarde em um lugar privado, fora deste celular.',
  drive: 'Google Drive',
  driveDetail: 'Escolha o Drive ao compartilhar',
  file: 'Arquivo local',
  fileDetail: 'Salve ou envie. Funciona sem internet.',
  saved: {
    title: 'Você salvou?',
    message:
      'O Topcoat não vê para onde o arquivo foi. Só conta como backup se você salvou ou enviou.',
    yes: 'Sim, salvei',
    no: 'Ainda não',
  },
  done: 'Backup salvo',
  keepOpen: 'Deixe o Topcoat aberto até terminar.',
  steps: {
    collecting: 'Reunindo seus dados',
    packing: 'Montando o backup',
    connecting: 'Conectando',
    uploading: 'Enviando',
    downloading: 'Baixando',
    unpacking: 'Abrindo o backup',
    checking: 'Conferindo tudo',
    restoring: 'Restaurando',
  },
  nudge: {
    title: 'Hora de fazer backup',
    since: 'O que você registrou desde {{date}} está só neste celular.',
    never: 'Seus registros estão só neste celular.',
  },
  restore: {
    action: 'Restaurar',
    title: 'Restaurar um backup',
    detail: 'De um arquivo, da nuvem ou de uma cópia diária',
    intro: 'Você vê o que há no backup antes de qualquer mudança.',
    fromFile: 'Arquivo ou Google Drive',
    choose: 'Escolher arquivo de backup',
    chooseDetail: 'Um zip cujo nome começa com “topcoat”',
    done: 'Dados restaurados',
    undone: 'Restauração desfeita',
  },
  preview: {
    title: 'Restaurar este backup?',
    rescuedTitle: 'O que deu para recuperar',
    compare: '{{now}} agora, {{backup}} neste backup',
    now: 'Agora',
    after: 'Depois',
    kinds: {
      clients: 'Clientes',
      bookings: 'Agendamentos',
      payments: 'Pagamentos',
      photos: 'Fotos',
    },
    replaces:
      'Isso substitui tudo no Topcoat. O que você tem agora fica guardado neste celular por 30 dias, para poder voltar atrás.',
    replace: 'Substituir meus dados',
    lostRecords:
      'Parte dos dados não pôde ser lida: podem faltar registros e os totais podem estar errados. Uma cópia ou backup recente pode estar mais completo.',
    lostSettings:
      'Não foi possível ler seus ajustes. Os valores aparecerão em {{currency}}; confira os ajustes depois.',
    filledIn:
      'A parte danificada veio da cópia diária de {{date}}. Confira o que você registrou desde então.',
  },
  copies: {
    title: 'Cópias neste celular',
    caption: 'Feitas automaticamente. Somem junto com o celular, então faça backup também.',
    daily: 'Cópia diária',
    replaced: 'Antes de restaurar',
    unopened: 'Dados que não abriram',
  },
  recovery: {
    title: 'Seus dados não abriram',
    nothingErased: 'Nada foi apagado',
    unreadable:
      'O armazenamento do celular não respondeu. Liberar espaço ou reiniciar o aparelho costuma resolver.',
    damaged:
      'Parte do que está salvo neste celular foi danificada. Recupere o que ainda pode ser lido: você vê o resultado antes de qualquer mudança.',
    newer:
      'Os dados foram salvos por uma versão mais nova do Topcoat. Atualize o app e eles abrirão como você deixou.',
    stillFailing: 'Ainda não foi possível abrir.',
    others: 'Outras opções',
    othersCaption: 'Em qualquer opção, o que está salvo agora é guardado à parte antes.',
    rescue: 'Recuperar o que dá para ler',
    rescueDetail: 'Não precisa de backup',
    restoreDetail: 'De um arquivo, do Google Drive ou da nuvem Kakao',
    empty: 'Começar com um salão vazio',
    emptyTitle: 'Começar do zero?',
    emptyMessage:
      'O Topcoat abrirá sem clientes nem agendamentos. Os dados que não abriram ficam neste celular, em “Restaurar um backup”.',
    emptyConfirm: 'Recomeçar',
    loseTitle: 'Substituir sem uma cópia?',
    loseConfirm: 'Substituir',
  },
  problems: {
    notSetAside:
      'Parte do que está salvo não pode ser lida nem guardada. Se você continuar, essa parte se perde de vez. Tente reiniciar o celular antes.',
    foreign: 'Este arquivo não é um backup do Topcoat. Nada foi alterado.',
    truncated: 'Este arquivo está incompleto. Baixe ou copie de novo. Nada foi alterado.',
    altered: 'Este backup está danificado ou foi editado. Tente outro. Nada foi alterado.',
    newer: 'Este backup é de uma versão mais nova do Topcoat. Atualize o app e restaure.',
    unsafePath: 'Este zip tenta gravar arquivos fora da própria pasta, por isso não foi aberto.',
    locked: 'Este zip tem senha. Compacte de novo sem senha.',
    several: 'Este zip tem mais de um backup. Compacte só o que você quer.',
    tooLarge: 'Este backup, ou um arquivo dele, passa do limite de {{size}}.',
    tooManyFiles: 'Este backup passa do limite de {{limit}} arquivos.',
    noSpace: 'Falta espaço neste celular. Libere pelo menos {{size}} e tente de novo.',
    notStored:
      'O celular não salvou os dados restaurados. Libere espaço ou reinicie e tente de novo.',
    nothingReadable: 'Nenhum registro pôde ser lido. Nada foi alterado.',
    offline: 'Sem conexão — tente mais tarde',
    signedOut: 'Entre com o Kakao de novo.',
    loginFailed: 'Não foi possível entrar com o Kakao. Tente de novo.',
  },
  invalidRows: {
    title: 'Registros danificados: {{number}}',
    message: 'As partes danificadas não podem ser restauradas deste backup. Todo o resto pode.',
    clients: 'Clientes para conferir: {{names}}',
  },
} satisfies Translation<typeof english>;
